export const { PERMISSIONS } = jest.requireActual('react-native-permissions/mock');

export const check = jest.fn().mockResolvedValue('denied');
export const checkNotifications = jest.fn().mockResolvedValue({ status: 'denied' });
export const openSettings = jest.fn();
export const request = jest.fn();
export const requestNotifications = jest.fn();
