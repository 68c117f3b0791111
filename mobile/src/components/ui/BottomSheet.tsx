import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { removeSheet, setSheet, type SheetContent } from './sheetStore';

export interface BottomSheetProps extends SheetContent {
  visible: boolean;
}

/**
 * Renders its content in `SheetHost` and not in a native `Modal`, because iOS does not present a
 * modal while another is being dismissed.
 *
 * The content updates one commit after its owner. Keep the state of a text input in a component
 * inside the sheet, or the input receives a stale `value` and moves its cursor.
 */
export function BottomSheet({ visible, ...content }: BottomSheetProps) {
  const sheetId = useId();

  useLayoutEffect(() => {
    if (!visible) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => removeSheet(sheetId);
  }, [visible, sheetId]);

  useLayoutEffect(() => {
    if (visible) {
      setSheet(sheetId, content);
    }
  });

  return null;
}
