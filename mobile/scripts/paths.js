const path = require('node:path');

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');

/** npm hoists every dependency of the workspace to the repository root. */
function getPackagePath(packageName, relativePath = '.') {
  return path.join(MOBILE_DIRECTORY, '../node_modules', packageName, relativePath);
}

module.exports = { MOBILE_DIRECTORY, OUTPUT_DIRECTORY, getPackagePath };
