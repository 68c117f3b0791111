import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../types';

type SecretName = 'access-token' | 'cache-key';

export async function loadSecret(name: SecretName): Promise<string | null> {
  const credentials = await getGenericPassword({ service: name });
  return credentials ? credentials.password : null;
}

export async function saveSecret(name: SecretName, value: string): Promise<void> {
  await setGenericPassword(name, value, {
    service: name,
    // A backup restored on another phone must not carry the session with it.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function removeSecret(name: SecretName): Promise<void> {
  await resetGenericPassword({ service: name });
}

export const tokenStorage: TokenStorage = {
  loadToken: () => loadSecret('access-token'),
  saveToken: (accessToken) => saveSecret('access-token', accessToken),
  removeToken: () => removeSecret('access-token'),
};
