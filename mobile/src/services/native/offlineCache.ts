// Installs crypto.getRandomValues, backed by SecRandomCopyBytes and SecureRandom.
import 'react-native-get-random-values';

import { fromByteArray, toByteArray } from 'base64-js';
import Realm from 'realm';

import type { OfflineCache } from '../types';
import { removeAllAudio } from './audioCache';
import { DATABASE_DIRECTORY, createPrivateDirectory, removePathIfExists } from './fileSystem';
import { loadSecret, removeSecret, saveSecret } from './keychain';

declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

interface CacheEntry {
  key: string;
  value: string;
}

const ENCRYPTION_KEY_SIZE_BYTES = 64;
const REALM_PATH = `${DATABASE_DIRECTORY}/cache.realm`;
const ENTRY_TYPE = 'CacheEntry';

function buildConfiguration(encryptionKey: Uint8Array): Realm.Configuration {
  return {
    path: REALM_PATH,
    encryptionKey,
    schema: [
      { name: ENTRY_TYPE, primaryKey: 'key', properties: { key: 'string', value: 'string' } },
    ],
  };
}

/** Resolves with null when the Realm file or its key is missing or unreadable. */
async function loadExistingConfiguration(): Promise<Realm.Configuration | null> {
  try {
    const encodedKey = await loadSecret('cache-key');
    if (encodedKey === null || !Realm.exists(REALM_PATH)) {
      return null;
    }
    const configuration = buildConfiguration(toByteArray(encodedKey));
    // RealmProvider would throw during render on a wrong key or a corrupt file.
    new Realm(configuration).close();
    return configuration;
  } catch {
    return null;
  }
}

async function resetLocalData(): Promise<Realm.Configuration> {
  // The iOS keychain outlives an uninstall, so a reinstall would otherwise resume the old session.
  await removeSecret('access-token');
  // On Android this also discards a Keystore key that the system has invalidated.
  await removeSecret('cache-key');
  await removeAllAudio();
  await removePathIfExists(DATABASE_DIRECTORY);

  const encryptionKey = crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_SIZE_BYTES));
  await saveSecret('cache-key', fromByteArray(encryptionKey));
  await createPrivateDirectory(DATABASE_DIRECTORY);
  return buildConfiguration(encryptionKey);
}

/** Resolves with a configuration that opens. Without a usable cache, the app starts signed out. */
export async function prepareRealmConfiguration(): Promise<Realm.Configuration> {
  return (await loadExistingConfiguration()) ?? resetLocalData();
}

export function createOfflineCache(realm: Realm): OfflineCache {
  const findEntry = (key: string) => realm.objectForPrimaryKey<CacheEntry>(ENTRY_TYPE, key);

  return {
    getItem: (key) => findEntry(key)?.value ?? null,

    setItem(key, value) {
      realm.write(() => realm.create(ENTRY_TYPE, { key, value }, Realm.UpdateMode.Modified));
    },

    removeItem(key) {
      const entry = findEntry(key);
      if (entry) {
        realm.write(() => realm.delete(entry));
      }
    },
  };
}
