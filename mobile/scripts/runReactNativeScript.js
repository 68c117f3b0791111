const { execFileSync } = require('node:child_process');

const { MOBILE_DIRECTORY, getPackagePath } = require('./paths');

function runReactNativeScript(script, scriptArguments) {
  const scriptPath = getPackagePath('react-native', script);
  const options = { cwd: MOBILE_DIRECTORY, encoding: 'utf8' };
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], options);
}

module.exports = { runReactNativeScript };
