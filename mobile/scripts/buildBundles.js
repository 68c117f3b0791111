// Runs the steps of a release build that need neither Xcode nor the Android SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');
const { MOBILE_DIRECTORY, OUTPUT_DIRECTORY, getPackagePath } = require('./paths');
const {
  assertNoDevModules,
  assertPackagesAutolinked,
  assertSignaturesImplemented,
  listKotlinSignatures,
  listObjectiveCSignatures,
} = require('./releaseChecks');

const HERMESC_BY_HOST = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function readText(filePath) {
  return fs.readFileSync(path.resolve(MOBILE_DIRECTORY, filePath), 'utf8');
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function runReactNativeScript(script, scriptArguments) {
  const scriptPath = getPackagePath('react-native', script);
  const options = { cwd: MOBILE_DIRECTORY, encoding: 'utf8' };
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], options);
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

function checkCodegen() {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${codegenDirectory}`,
  ]);
  const generatedPaths = fs.readdirSync(codegenDirectory, { recursive: true });
  const readGeneratedFile = (fileName) => {
    const filePath = generatedPaths.find((candidate) => candidate.endsWith(fileName));
    return readText(path.join(codegenDirectory, filePath));
  };

  assertSignaturesImplemented(
    listKotlinSignatures(readGeneratedFile('NativeStoreBillingSpec.java')),
    readText('android/app/src/main/java/it/rispondo/app/billing/StoreBillingModule.kt'),
  );
  assertSignaturesImplemented(
    listObjectiveCSignatures(readGeneratedFile(path.join('RispondoSpecs', 'RispondoSpecs.h'))),
    readText('ios/Rispondo/Billing/StoreBillingModule.mm'),
  );
  console.log('codegen: StoreBilling implements its spec on both platforms');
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
  const sourceMap = JSON.parse(readText(sourceMapPath));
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
