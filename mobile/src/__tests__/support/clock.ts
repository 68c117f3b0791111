import { act } from '@testing-library/react-native';
import dayjs from 'dayjs';

/** Where the fake clock of a whole-app test starts. It is local, so every time zone shows 09:41. */
export const START_TIME = dayjs('2027-01-08T09:41:00');

export async function advanceSeconds(seconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}
