import weight400 from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
import weight500 from '@fontsource/roboto/files/roboto-latin-500-normal.woff2';
import weight600 from '@fontsource/roboto/files/roboto-latin-600-normal.woff2';
import weight700 from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';
import weight800 from '@fontsource/roboto/files/roboto-latin-800-normal.woff2';
import weight900 from '@fontsource/roboto/files/roboto-latin-900-normal.woff2';

const URLS_BY_WEIGHT = {
  400: weight400,
  500: weight500,
  600: weight600,
  700: weight700,
  800: weight800,
  900: weight900,
};

/** Gives the preview Android's system font. */
export async function loadRoboto(): Promise<void> {
  const fontFaces = Object.entries(URLS_BY_WEIGHT).map(
    ([weight, url]) => new FontFace('Roboto', `url("${url}")`, { weight }),
  );
  for (const fontFace of fontFaces) document.fonts.add(fontFace);
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
