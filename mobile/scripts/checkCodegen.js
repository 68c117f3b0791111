const path = require('node:path');

const { MOBILE_DIRECTORY, OUTPUT_DIRECTORY } = require('./paths');
const {
  assertSignaturesImplemented,
  listKotlinSignatures,
  listObjectiveCSignatures,
} = require('./releaseChecks');
const { runReactNativeScript } = require('./runReactNativeScript');
const { listTurboModuleNames, readFileBySuffix } = require('./turboModules');

const CODEGEN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'codegen');

function checkCodegen() {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  const header = readFileBySuffix(CODEGEN_DIRECTORY, path.join('RispondoSpecs', 'RispondoSpecs.h'));

  for (const name of listTurboModuleNames()) {
    assertSignaturesImplemented(
      listKotlinSignatures(readFileBySuffix(CODEGEN_DIRECTORY, `Native${name}Spec.java`)),
      readFileBySuffix('android/app/src/main/java', `${name}Module.kt`),
    );
    assertSignaturesImplemented(
      listObjectiveCSignatures(header, `Native${name}Spec`),
      readFileBySuffix('ios/Rispondo', `${name}Module.mm`),
    );
    console.log(`codegen: ${name} implements its spec on both platforms`);
  }
}

module.exports = { checkCodegen };
