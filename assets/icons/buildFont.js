// Writes the subset of Material Community Icons (Apache 2.0) that the source names. The whole font
// and its glyph map would add 1.5 MB to the bundle. Run `npm run icons` after naming a new icon.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const subsetFont = require('subset-font');

const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'dev', 'hooks', 'lib'];
const VENDOR_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('.test.'))
    .map((file) => path.join(directory, file));
}

/** A string that only happens to equal an icon's name costs one unused glyph. */
function listStringLiterals(file) {
  return Array.from(
    readFileSync(file, 'utf8').matchAll(/['"]([a-z0-9-]+)['"]/g),
    (match) => match[1],
  );
}

async function buildFont() {
  const font = readFileSync(`${VENDOR_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`);
  const allGlyphs = JSON.parse(
    readFileSync(`${VENDOR_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
  );
  const literals = new Set(SOURCE_DIRECTORIES.flatMap(listSourceFiles).flatMap(listStringLiterals));
  const glyphs = Object.entries(allGlyphs).filter(([name]) => literals.has(name));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

  const glyphMapJson = JSON.stringify(Object.fromEntries(glyphs), null, 2);
  writeFileSync(path.join(__dirname, 'glyphMap.json'), `${glyphMapJson}\n`);
  writeFileSync(path.join(__dirname, 'icons.ttf'), await subsetFont(font, characters));
}

buildFont();
