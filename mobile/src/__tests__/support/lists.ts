import { fireEvent, screen } from '@testing-library/react-native';

export const MAX_RENDERED_ROW_COUNT = 30;
// The sizes that FlashList's Jest setup reports.
const ROW_HEIGHT = 100;
const VIEWPORT_SIZE = { width: 400, height: 900 };

export function scrollToRow(listTestId: string, rowIndex: number, rowCount: number): void {
  fireEvent.scroll(screen.getByTestId(listTestId), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: VIEWPORT_SIZE.width, height: rowCount * ROW_HEIGHT },
      layoutMeasurement: VIEWPORT_SIZE,
    },
  });
}
