// Exports both production bundles. Fails if one holds a development module, or if Android's
// bytecode and assets exceed their budget.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'artifacts/bundles';
const MAX_ANDROID_BYTES = 8_400_000;
const DEVELOPMENT_MODULE = /^\/?(dev|tests|benchmarks)\//;

// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const readOutputJson = (file) =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
const getOutputSize = (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size;

function exportBundles() {
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
  if (!hasBytecode) options.push('--no-bytecode');
  const command = [require.resolve('expo/bin/cli'), 'export', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [...command, ...options], { stdio: 'inherit' });
  return readOutputJson('metadata.json').fileMetadata;
}

function assertProductionModules(platform, { bundle }) {
  const { sources } = readOutputJson(`${bundle}.map`);
  // Without this, a change of the path format would make the next check pass on anything.
  if (!sources.includes('/AppRoot.tsx')) {
    throw new Error(`The ${platform} source map does not list /AppRoot.tsx`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentModules.join(', ')}`);
  }
}

function assertAndroidSize({ bundle, assets }) {
  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...files].reduce((sum, file) => sum + getOutputSize(file), 0);
  console.log(`Android bytecode and assets: ${byteCount} bytes of ${MAX_ANDROID_BYTES}`);
  if (byteCount > MAX_ANDROID_BYTES) throw new Error('The Android bundle exceeds its budget');
}

const { ios, android } = exportBundles();
assertProductionModules('iOS', ios);
assertProductionModules('Android', android);
if (hasBytecode) assertAndroidSize(android);
