const path = require('node:path');

const { MOBILE_DIRECTORY } = require('./paths');

const DEV_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev', path.sep);

/** A source map lists every module of its bundle in `sources`. */
function assertNoDevModules(sourceMap) {
  const devModules = sourceMap.sources
    .map((source) => path.resolve(MOBILE_DIRECTORY, source))
    .filter((modulePath) => modulePath.startsWith(DEV_DIRECTORY));
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains modules from dev/: ${devModules.join(', ')}`);
  }
}

/** `linkedPackages` is the `dependencies` object that `react-native config` prints. */
function assertPackagesAutolinked(packageNames, linkedPackages) {
  for (const platform of ['android', 'ios']) {
    const missingNames = packageNames.filter((name) => !linkedPackages[name]?.platforms[platform]);
    if (missingNames.length > 0) {
      throw new Error(`Not autolinked for platform=${platform}: ${missingNames.join(', ')}`);
    }
  }
}

function listObjectiveCSignatures(generatedHeader, protocolName) {
  const [protocol] = generatedHeader.match(new RegExp(`@protocol ${protocolName}\\b[^]*?@end`));
  return protocol.match(/^- [^;]+/gm);
}

/** Translates the abstract methods of a generated Java class into their Kotlin overrides. */
function listKotlinSignatures(generatedClass) {
  const methods = generatedClass.matchAll(/abstract void (\w+)\((.*)\);/g);
  return [...methods].map(([, methodName, javaParameters]) => {
    const parameters = javaParameters.replace(
      /(@Nullable )?(\w+) (\w+)/g,
      (_, nullable, type, name) => `${name}: ${type}${nullable ? '?' : ''}`,
    );
    return `override fun ${methodName}(${parameters})`;
  });
}

function assertSignaturesImplemented(signatures, implementation) {
  const removeFormatting = (code) => code.replace(/[\s,]/g, '');
  const missingSignatures = signatures.filter(
    (signature) => !removeFormatting(implementation).includes(`${removeFormatting(signature)}{`),
  );
  if (missingSignatures.length > 0) {
    throw new Error(`Native code lacks these codegen methods:\n${missingSignatures.join('\n')}`);
  }
}

module.exports = {
  assertNoDevModules,
  assertPackagesAutolinked,
  assertSignaturesImplemented,
  listKotlinSignatures,
  listObjectiveCSignatures,
};
