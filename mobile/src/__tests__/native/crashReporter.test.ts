import { getCrashlytics, recordError } from '../../__mocks__/@react-native-firebase/crashlytics';
import { createCrashReporter } from '../../services/native/crashReporter';

const uncaughtErrorHandler = jest.fn();

function serializeError(error: Error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(uncaughtErrorHandler);
});

test.each([
  ['a phone number', 'Invalid caller +393335550123', '3335550123'],
  ['an e-mail address', 'No account for giulia@example.com', 'giulia'],
  ['a transcript', 'Unexpected token in "Ciao, sono Marco"', 'Marco'],
  ['a transcript line that resembles a stack frame', 'Meet me\n  at the station', 'station'],
])('a report omits %s', (_, message, personalData) => {
  createCrashReporter().recordError(Object.assign(new Error(message), { response: message }));

  expect(serializeError(recordError.mock.lastCall[1])).not.toContain(personalData);
});

test('a report keeps the error type and the Hermes stack frames', () => {
  const frame = '    at renderRow (address at index.android.bundle:1:482113)';
  const error = Object.assign(new TypeError('Marco'), { stack: `TypeError: Marco\n${frame}` });

  createCrashReporter().recordError(error);

  expect(recordError.mock.lastCall[1].stack).toBe(`TypeError\n${frame}`);
});

test.each([new Error('Ciao, sono Marco'), 'Ciao, sono Marco'])(
  'the uncaught value %p is redacted',
  (thrownValue) => {
    getCrashlytics.mockReturnValueOnce({ isCrashlyticsCollectionEnabled: true });
    createCrashReporter();

    ErrorUtils.getGlobalHandler()(thrownValue, true);

    expect(uncaughtErrorHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expect(serializeError(uncaughtErrorHandler.mock.lastCall[0])).not.toContain('Marco');
  },
);

test('an uncaught non-fatal error is recorded without crashing the app', () => {
  getCrashlytics.mockReturnValueOnce({ isCrashlyticsCollectionEnabled: true });
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new RangeError(), false);

  expect(recordError).toHaveBeenCalledTimes(1);
  expect(uncaughtErrorHandler).not.toHaveBeenCalled();
});

test('a build that collects nothing keeps its error handler', () => {
  getCrashlytics.mockReturnValueOnce({ isCrashlyticsCollectionEnabled: false });

  createCrashReporter();

  expect(ErrorUtils.getGlobalHandler()).toBe(uncaughtErrorHandler);
});
