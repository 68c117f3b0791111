import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsShortScreen } from '../../components/ui';

test.each([
  [844, 1, false],
  [844, 1.5, true],
  [568, 1, true],
  [568, 0.8, true],
])(
  'height %d with font scale %d uses the compact layout: %s',
  async (height, fontScale, expected) => {
    jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width: 390, height });
    Dimensions.set({ window: { width: 390, height, scale: 2, fontScale } });

    const { result } = await renderHook(() => useIsShortScreen());

    expect(result.current).toBe(expected);
  },
);
