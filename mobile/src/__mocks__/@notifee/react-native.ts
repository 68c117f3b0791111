export const AndroidImportance = { DEFAULT: 3, HIGH: 4 };
export const EventType = { DISMISSED: 0, PRESS: 1 };

export default {
  cancelDisplayedNotification: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
  createChannels: jest.fn(),
  displayNotification: jest.fn(),
  getDisplayedNotifications: jest.fn().mockResolvedValue([]),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  setBadgeCount: jest.fn(),
};
