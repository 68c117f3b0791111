import { fromByteArray } from 'base64-js';
import Realm from 'realm';

import { directories, resetFileSystem } from '../../__mocks__/@dr.pogodin/react-native-fs';
import { getGenericPassword, keychainItems } from '../../__mocks__/react-native-keychain';
import { createAudioCache } from '../../services/native/audioCache';
import { tokenStorage } from '../../services/native/keychain';
import { createOfflineCache, prepareRealmConfiguration } from '../../services/native/offlineCache';

async function launchApp() {
  return createOfflineCache(new Realm(await prepareRealmConfiguration()));
}

async function storeSession() {
  const cache = await launchApp();
  cache.setItem('messages', 'Ciao, sono Marco');
  await tokenStorage.saveToken('session-token');
  await createAudioCache().saveFile('first.m4a', new ArrayBuffer(3));
  return cache;
}

async function loadSessionAfterRestart() {
  const cache = await launchApp();
  return {
    messages: cache.getItem('messages'),
    token: await tokenStorage.loadToken(),
    audioUri: await createAudioCache().findFile('first.m4a'),
  };
}

beforeEach(() => {
  resetFileSystem();
  keychainItems.clear();
});

test('the cache and the session survive a restart', async () => {
  await storeSession();

  expect(await loadSessionAfterRestart()).toEqual({
    messages: 'Ciao, sono Marco',
    token: 'session-token',
    audioUri: 'file:///Documents/audio/first.m4a',
  });
});

test.each([
  ['a reinstall that kept the keychain', resetFileSystem],
  ['a lost key', () => keychainItems.delete('cache-key')],
  [
    'a wrong key',
    () => keychainItems.set('cache-key', { password: fromByteArray(new Uint8Array(64)) }),
  ],
  [
    'an undecryptable key',
    () => getGenericPassword.mockRejectedValueOnce(new Error('E_INTERNAL_ERROR')),
  ],
])('after %s the app starts signed out and empty', async (_, corruptStorage) => {
  await storeSession();

  corruptStorage();

  expect(await loadSessionAfterRestart()).toEqual({ messages: null, token: null, audioUri: null });
});

test('setItem replaces an existing value', async () => {
  const cache = await storeSession();

  cache.setItem('messages', 'Ciao, sono Sara');

  expect(cache.getItem('messages')).toBe('Ciao, sono Sara');
});

test('removeItem is idempotent', async () => {
  const cache = await storeSession();

  cache.removeItem('messages');
  cache.removeItem('messages');

  expect(cache.getItem('messages')).toBeNull();
});

test('each installation gets its own encryption key', async () => {
  const firstConfiguration = await prepareRealmConfiguration();
  resetFileSystem();

  const secondConfiguration = await prepareRealmConfiguration();

  expect(secondConfiguration.encryptionKey).not.toEqual(firstConfiguration.encryptionKey);
});

test('the database is excluded from backups', async () => {
  await launchApp();

  expect(directories.get('/Documents/database')).toEqual({ NSURLIsExcludedFromBackupKey: true });
});

test.each(['access-token', 'cache-key'])('the %s never leaves the device', async (service) => {
  await storeSession();

  expect(keychainItems.get(service)?.accessible).toMatch(/ThisDeviceOnly$/);
});

test('removing the token keeps the cache readable', async () => {
  await storeSession();

  await tokenStorage.removeToken();

  expect(await loadSessionAfterRestart()).toMatchObject({
    messages: 'Ciao, sono Marco',
    token: null,
  });
});
