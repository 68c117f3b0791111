// The native SDK persists this flag across launches.
let autoInitEnabled = false;

export const isAutoInitEnabled = () => autoInitEnabled;

export async function setAutoInitEnabled(_messaging: unknown, enabled: boolean) {
  autoInitEnabled = enabled;
}

// Whether iOS accepts the app's APNs alerts. The system persists it across launches.
let isRegisteredWithApns = false;

export const isDeviceRegisteredForRemoteMessages = () => isRegisteredWithApns;

export async function registerDeviceForRemoteMessages() {
  isRegisteredWithApns = true;
}

export async function unregisterDeviceForRemoteMessages() {
  isRegisteredWithApns = false;
}

export const deleteToken = jest.fn();
export const getInitialNotification = jest.fn().mockResolvedValue(null);
export const getMessaging = jest.fn();
export const getToken = jest.fn();
export const onMessage = jest.fn();
export const onNotificationOpenedApp = jest.fn();
export const onTokenRefresh = jest.fn().mockReturnValue(jest.fn());
export const setBackgroundMessageHandler = jest.fn();
