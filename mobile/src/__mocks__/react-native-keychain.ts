export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

interface Options {
  service: string;
  accessible?: string;
}

export const keychainItems = new Map<string, { password: string; accessible?: string }>();

export const getGenericPassword = jest.fn(
  async ({ service }: Options) => keychainItems.get(service) ?? false,
);

export async function setGenericPassword(_username: string, password: string, options: Options) {
  keychainItems.set(options.service, { password, accessible: options.accessible });
}

export async function resetGenericPassword({ service }: Options) {
  keychainItems.delete(service);
}
