const path = require('node:path');

const { MOBILE_DIRECTORY } = require('../paths');
const {
  assertNoDevModules,
  assertPackagesAutolinked,
  assertSignaturesImplemented,
  listKotlinSignatures,
  listObjectiveCSignatures,
} = require('../releaseChecks');

function buildSourceMap(modulePath) {
  return { sources: ['index.js', modulePath].map((source) => path.join(MOBILE_DIRECTORY, source)) };
}

test('a release bundle with a module from dev/ fails and names the module', () => {
  const sourceMap = buildSourceMap('dev/fakes/billing.ts');

  expect(() => assertNoDevModules(sourceMap)).toThrow('dev/fakes/billing.ts');
});

test.each([
  'src/services/native/deviceServices.ts',
  'device.js',
  '../node_modules/realm/dev/index.js',
])('%s is not mistaken for a dev module', (modulePath) => {
  expect(() => assertNoDevModules(buildSourceMap(modulePath))).not.toThrow();
});

test('a native package that is linked on one platform only fails', () => {
  const linkedPackages = { realm: { platforms: { android: {}, ios: null } } };

  expect(() => assertPackagesAutolinked(['realm'], linkedPackages)).toThrow('platform=ios: realm');
});

test('a generated Java method is translated to its Kotlin override', () => {
  const generatedClass = 'public abstract void purchase(@Nullable String planId, Promise promise);';

  expect(listKotlinSignatures(generatedClass)).toEqual([
    'override fun purchase(planId: String?, promise: Promise)',
  ]);
});

test('only the protocol methods of a generated header are required', () => {
  const header = '@protocol Spec\n- (void)observe;\n@end\n@interface Base\n- (void)emit;\n@end';

  expect(listObjectiveCSignatures(header, 'Spec')).toEqual(['- (void)observe']);
});

test('the methods of another protocol in the header are not required', () => {
  const header = '@protocol First\n- (void)play;\n@end\n@protocol Second\n- (void)purchase;\n@end';

  expect(listObjectiveCSignatures(header, 'Second')).toEqual(['- (void)purchase']);
});

test('a native method whose parameters differ from the spec fails', () => {
  const signatures = ['override fun purchase(planId: String?)'];
  const implementation = 'override fun purchase(planId: String) {}';

  expect(() => assertSignaturesImplemented(signatures, implementation)).toThrow('planId: String?');
});
