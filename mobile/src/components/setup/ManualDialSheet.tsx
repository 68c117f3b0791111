import { useTranslation } from 'react-i18next';

import { InfoRow } from '../InfoRow';
import { BottomSheet, Button, RowGroup } from '../ui';
import { CopyableCode } from './CopyableCode';

interface ManualDialSheetProps {
  visible: boolean;
  code: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ManualDialSheet({ code, onConfirm, ...sheetProps }: ManualDialSheetProps) {
  const { t } = useTranslation('setup', { keyPrefix: 'dialler' });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('manual.title')}
      description={t('manual.description')}
      footer={<Button label={t('confirm')} onPress={onConfirm} />}
    >
      <CopyableCode code={code} />
      <RowGroup>
        <InfoRow icon="dialpad" {...t('manual.paste', { returnObjects: true })} />
        <InfoRow icon="phone" tone="success" {...t('manual.call', { returnObjects: true })} />
      </RowGroup>
    </BottomSheet>
  );
}
