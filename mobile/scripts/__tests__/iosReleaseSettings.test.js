const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { MOBILE_DIRECTORY } = require('../paths');

const FIREBASE_CONFIGURATION = { 'ios/GoogleService-Info.plist': '<plist />' };
const HTTPS_ENVIRONMENT = { '.env': 'API_URL=https://api.example.com' };

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'rispondo-ios-'));
});

afterEach(() => {
  fs.rmSync(directory, { recursive: true });
});

function runReleaseBuildPhase(projectFiles) {
  const files = {
    'ios/Pods/FirebaseCrashlytics/run': '#!/bin/sh',
    'Rispondo.app/Info.plist': '',
    ...projectFiles,
  };
  for (const [filePath, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    fs.writeFileSync(path.join(directory, filePath), content, { mode: 0o700 });
  }
  return spawnSync(path.join(MOBILE_DIRECTORY, 'ios/scripts/configure-app.sh'), {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: 'Release',
      INFOPLIST_PATH: 'Rispondo.app/Info.plist',
      PODS_ROOT: path.join(directory, 'ios/Pods'),
      PROJECT_DIR: path.join(directory, 'ios'),
      TARGET_BUILD_DIR: directory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Rispondo.app',
    },
  });
}

test.each([
  ['without .env', {}],
  ['with a cleartext API_URL', { '.env': 'API_URL=http://api.example.com' }],
])('an iOS release build fails %s', (_, environmentFiles) => {
  const result = runReleaseBuildPhase({ ...FIREBASE_CONFIGURATION, ...environmentFiles });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('https API_URL') });
});

test('an iOS release build fails without the Firebase configuration', () => {
  const result = runReleaseBuildPhase(HTTPS_ENVIRONMENT);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('GoogleService-Info'),
  });
});

test('a configured iOS release build bundles the Firebase configuration', () => {
  const result = runReleaseBuildPhase({ ...FIREBASE_CONFIGURATION, ...HTTPS_ENVIRONMENT });

  expect(result.status).toBe(0);
  expect(fs.readdirSync(path.join(directory, 'Rispondo.app'))).toContain(
    'GoogleService-Info.plist',
  );
});
