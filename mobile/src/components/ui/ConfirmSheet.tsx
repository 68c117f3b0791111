import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that the owner can show `loading` first. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = true,
  loading,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation('ui');

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={sheetProps.onClose} />
        </>
      }
    />
  );
}
