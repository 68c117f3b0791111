const fs = require('node:fs');
const path = require('node:path');
const plist = require('plist');
const xcode = require('xcode');

const { name: appName } = require('../../app.json');
const firebaseSettings = require('../../firebase.json')['react-native'];
const { codegenConfig, version } = require('../../package.json');
const { MOBILE_DIRECTORY, getPackagePath } = require('../paths');
const { listTurboModuleNames, readFileBySuffix } = require('../turboModules');

const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');
const APP_DIRECTORY = path.join(IOS_DIRECTORY, 'Rispondo');
const PROJECT_PATH = path.join(IOS_DIRECTORY, 'Rispondo.xcodeproj/project.pbxproj');

const readSource = (filePath) => fs.readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');

const sourcePaths = fs.readdirSync(APP_DIRECTORY, { recursive: true });
const projectText = fs.readFileSync(PROJECT_PATH, 'utf8');
const sections = xcode.project(PROJECT_PATH).parseSync().hash.project.objects;
const objectsById = Object.assign({}, ...Object.values(sections));
const infoPlist = plist.parse(readSource('Info.plist'));

function listObjects(type) {
  return Object.values(objectsById).filter(({ isa }) => isa === type);
}

function listBuildPhasePaths(type) {
  const [phase] = listObjects(type);
  return phase.files
    .map(({ value }) => path.relative('Rispondo', objectsById[objectsById[value].fileRef].path))
    .sort();
}

test('every object id in the Xcode project is defined', () => {
  const objectIds = projectText.match(/\b[0-9A-F]{24}\b/g);

  expect(objectIds.filter((objectId) => !objectsById[objectId])).toEqual([]);
});

test('every app file that the Xcode project references exists', () => {
  const references = projectText.match(/(?<= = Rispondo\/)[^;]+/g);

  expect(sourcePaths).toEqual(expect.arrayContaining(references));
});

test('the target compiles every source file', () => {
  const expected = sourcePaths.filter((filePath) => /\.(swift|mm)$/.test(filePath)).sort();

  expect(listBuildPhasePaths('PBXSourcesBuildPhase')).toEqual(expected);
});

test('the target bundles the asset catalog and the privacy manifest', () => {
  expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toEqual([
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
  ]);
});

test.each(['Debug', 'Release'])(
  'the %s configuration builds this version for iPhone only',
  (name) => {
    const { buildSettings } = listObjects('XCBuildConfiguration').find(
      (configuration) => configuration.name === name && configuration.buildSettings.INFOPLIST_FILE,
    );

    expect(buildSettings).toMatchObject({
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: 'it.rispondo.app',
      TARGETED_DEVICE_FAMILY: 1,
    });
  },
);

test.each(['AppIcon.appiconset', 'LaunchIcon.imageset'])(
  'every image of %s exists',
  (assetName) => {
    const directory = `Images.xcassets/${assetName}`;
    const { images } = JSON.parse(readSource(`${directory}/Contents.json`));

    expect(sourcePaths).toEqual(
      expect.arrayContaining(images.map(({ filename }) => `${directory}/${filename}`)),
    );
  },
);

test('the launch screen uses assets of the catalog', () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;

  expect(sourcePaths).toContain(`Images.xcassets/${UIColorName}.colorset`);
  expect(sourcePaths).toContain(`Images.xcassets/${UIImageName}.imageset`);
});

test('the scene delegate starts the component that the entry points register', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').at(-1);

  expect(readSource(`${className}.swift`)).toContain(`withModuleName: "${appName}"`);
});

test.each(listTurboModuleNames())('codegen registers the class that implements %s', (name) => {
  const { className } = codegenConfig.ios.modules[name];
  const source = readFileBySuffix(APP_DIRECTORY, `${name}Module.mm`);

  expect(source).toContain(`@implementation ${className}`);
});

test('the fonts of the icon package are registered', () => {
  const fontDirectory = getPackagePath('@react-native-vector-icons/material-design-icons', 'fonts');

  expect(infoPlist.UIAppFonts).toEqual(fs.readdirSync(fontDirectory));
});

test.each([
  ['NSContactsUsageDescription', 'rubrica'],
  ['NSMicrophoneUsageDescription', 'microfono'],
])('%s explains the permission in Italian', (key, expectedWord) => {
  expect(infoPlist[key]).toContain(expectedWord);
});

test('Info.plist allows no cleartext traffic', () => {
  expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
});

test('the entitlements enable push notifications', () => {
  expect(plist.parse(readSource('Rispondo.entitlements'))).toHaveProperty('aps-environment');
});

test('Firebase does not register a signed-out phone with APNs at launch', () => {
  expect(firebaseSettings.messaging_ios_auto_register_for_remote_messages).toBe(false);
});

test('the privacy manifest declares no tracking', () => {
  expect(plist.parse(readSource('PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
});
