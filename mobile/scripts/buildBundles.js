// Runs the steps of a release build that need neither Xcode nor the Android SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');
const { checkCodegen } = require('./checkCodegen');
const { OUTPUT_DIRECTORY, getPackagePath } = require('./paths');
const { assertNoDevModules, assertPackagesAutolinked } = require('./releaseChecks');
const { runReactNativeScript } = require('./runReactNativeScript');

const HERMESC_BY_HOST = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function isNativeLibrary(packageName) {
  const fileNames = fs.readdirSync(getPackagePath(packageName));
  return packageName !== 'react-native' && fileNames.some((name) => name.endsWith('.podspec'));
}

function checkAutolinking() {
  const nativePackageNames = Object.keys(dependencies).filter(isNativeLibrary);
  const configuration = JSON.parse(runReactNativeScript('cli.js', ['config']));
  assertPackagesAutolinked(nativePackageNames, configuration.dependencies);
  console.log(`autolinking: ${nativePackageNames.length} native packages on both platforms`);
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // The same options as in React Native's Gradle plugin, where hermesc replaces the minifier.
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  const sourceMap = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  assertNoDevModules(sourceMap);

  const hermescPath = getPackagePath('hermes-compiler', HERMESC_BY_HOST[process.platform]);
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: ${sourceMap.sources.length} modules, JavaScript ${formatFileSize(bundlePath)}, ` +
      `Hermes bytecode ${formatFileSize(bytecodePath)}`,
  );
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY);
checkAutolinking();
checkCodegen();
buildBundle('android');
buildBundle('ios');
