const fs = require('node:fs');
const path = require('node:path');
const { XMLParser, XMLValidator } = require('fast-xml-parser');

const { name: appName } = require('../../app.json');
const { codegenConfig, version } = require('../../package.json');
const { MOBILE_DIRECTORY, getPackagePath } = require('../paths');
const { listTurboModuleNames, readFileBySuffix } = require('../turboModules');

const ANDROID_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android');
const MAIN_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');

const readGradleFile = (filePath) =>
  fs.readFileSync(path.join(ANDROID_DIRECTORY, filePath), 'utf8');
const readSource = (filePath) => fs.readFileSync(path.join(MAIN_DIRECTORY, filePath), 'utf8');

const sourcePaths = fs.readdirSync(MAIN_DIRECTORY, { recursive: true });
const xmlPaths = sourcePaths.filter((filePath) => filePath.endsWith('.xml'));
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parser.parse(readSource('AndroidManifest.xml'));

function listDefinedResources() {
  const fileResources = sourcePaths.join('\n').matchAll(/^res\/([a-z]+).*\/(\w+)\.\w+$/gm);
  const valueResources = xmlPaths
    .filter((filePath) => filePath.startsWith('res/values/'))
    .flatMap((filePath) => [...readSource(filePath).matchAll(/<(\w+) name="(\w+)"/g)]);
  return [...fileResources, ...valueResources].map(([, type, name]) => `@${type}/${name}`);
}

test.each(xmlPaths)('%s is well-formed', (filePath) => {
  expect(XMLValidator.validate(readSource(filePath))).toBe(true);
});

test('every referenced resource is defined', () => {
  // Resources with the prefix abc_ belong to AppCompat.
  const references = xmlPaths.flatMap(
    (filePath) => readSource(filePath).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );

  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});

test('the notification icon that the push adapter names is defined', () => {
  expect(listDefinedResources()).toContain('@drawable/ic_notification');
});

test.each(['settings.gradle', 'app/build.gradle'])(
  'every node_modules path in %s exists',
  (filePath) => {
    const directory = path.dirname(path.join(ANDROID_DIRECTORY, filePath));
    const references = readGradleFile(filePath).match(/[./]+node_modules[^"]+/g);

    expect(
      references.filter((reference) => !fs.existsSync(path.join(directory, reference))),
    ).toEqual([]);
  },
);

test.each(sourcePaths.filter((filePath) => filePath.endsWith('.kt')))(
  '%s declares the package of its directory',
  (filePath) => {
    const expected = path.relative('java', path.dirname(filePath)).replaceAll(path.sep, '.');

    expect(readSource(filePath).split('\n')[0]).toBe(`package ${expected}`);
  },
);

describe.each(listTurboModuleNames())('the %s module', (name) => {
  test('imports its spec from the codegen package', () => {
    const expected = `import ${codegenConfig.android.javaPackageName}.Native${name}Spec`;

    expect(readFileBySuffix(MAIN_DIRECTORY, `${name}Module.kt`)).toContain(expected);
  });

  test('is registered', () => {
    const expected = `Native${name}Spec.NAME to ::${name}Module`;

    expect(readSource('java/it/rispondo/app/RispondoPackage.kt')).toContain(expected);
  });
});

test('the activity starts the component that the entry points register', () => {
  expect(readSource('java/it/rispondo/app/MainActivity.kt')).toContain(`String = "${appName}"`);
});

test('the manifest requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission'].filter(({ node }) => node !== 'remove');

  expect(permissions.map(({ name }) => name)).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CONTACTS',
    'android.permission.RECORD_AUDIO',
  ]);
});

test('cached messages and audio are excluded from backups', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test('cleartext traffic depends on the build type', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test.each([
  ['google-services', 'gmsGoogleServicesGradle'],
  ['firebase-crashlytics-gradle', 'firebaseCrashlyticsGradle'],
])('the %s plugin has the version that React Native Firebase expects', (plugin, versionKey) => {
  const { sdkVersions } = require(getPackagePath('@react-native-firebase/app', 'package.json'));

  expect(readGradleFile('build.gradle')).toContain(`${plugin}:${sdkVersions.android[versionKey]}"`);
});

test('versionName equals the version in package.json', () => {
  expect(readGradleFile('app/build.gradle')).toContain(`versionName "${version}"`);
});
