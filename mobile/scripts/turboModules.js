const fs = require('node:fs');
const path = require('node:path');

const { codegenConfig } = require('../package.json');
const { MOBILE_DIRECTORY } = require('./paths');

/** The spec `Native<name>.ts` is implemented by `<name>Module.kt` and `<name>Module.mm`. */
function listTurboModuleNames() {
  return fs
    .readdirSync(path.join(MOBILE_DIRECTORY, codegenConfig.jsSrcsDir))
    .flatMap((fileName) => fileName.match(/^Native(\w+)\.ts$/)?.[1] ?? []);
}

/** Searches `directory`, which is absolute or relative to mobile/, recursively. */
function readFileBySuffix(directory, suffix) {
  const absoluteDirectory = path.resolve(MOBILE_DIRECTORY, directory);
  const filePath = fs
    .readdirSync(absoluteDirectory, { recursive: true })
    .find((candidate) => candidate.endsWith(suffix));
  if (!filePath) {
    throw new Error(`No file with suffix=${suffix} in directory=${directory}`);
  }
  return fs.readFileSync(path.join(absoluteDirectory, filePath), 'utf8');
}

module.exports = { listTurboModuleNames, readFileBySuffix };
