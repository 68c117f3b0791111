// The native SDK persists this flag across launches.
let autoInitEnabled = false;

export const isAutoInitEnabled = () => autoInitEnabled;

export async function setAutoInitEnabled(_messaging: unknown, enabled: boolean) {
  autoInitEnabled = enabled;
}

export const deleteToken = jest.fn();
export const getInitialNotification = jest.fn().mockResolvedValue(null);
export const getMessaging = jest.fn();
export const getToken = jest.fn();
export const onMessage = jest.fn();
export const onNotificationOpenedApp = jest.fn();
export const onTokenRefresh = jest.fn().mockReturnValue(jest.fn());
export const setBackgroundMessageHandler = jest.fn();
