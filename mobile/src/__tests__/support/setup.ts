import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import '../../i18n';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => ({
  io: jest.requireActual('./fakeSocket').createFakeSocket,
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// TanStack Query notifies components from its own timer, which a test cannot wrap in `act`.
notifyManager.setBatchNotifyFunction((notify) => act(notify));

// The garbage collection timers of TanStack Query would keep Jest running for five minutes.
const queryTimers: ReturnType<typeof setTimeout>[] = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
afterAll(() => {
  jest.useRealTimers();
  queryTimers.forEach((timer) => clearTimeout(timer));
});
