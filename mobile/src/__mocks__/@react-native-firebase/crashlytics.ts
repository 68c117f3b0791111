export const getCrashlytics = jest.fn(() => ({ isCrashlyticsCollectionEnabled: false }));
export const recordError = jest.fn();
