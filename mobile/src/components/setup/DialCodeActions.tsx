import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialler } from '../../hooks/useDialler';
import { Button } from '../ui';
import { ManualDialSheet } from './ManualDialSheet';

interface DialCodeActionsProps {
  code: string;
  isConfirming?: boolean;
  /** Called when the user states that they dialled `code`, which the app cannot detect. */
  onConfirm: () => void;
}

/** Opens `code` in the dialler, or explains how to dial it when the system refuses the URL. */
export function DialCodeActions({ code, isConfirming, onConfirm }: DialCodeActionsProps) {
  const { t } = useTranslation('setup', { keyPrefix: 'dialler' });
  const { dial } = useDialler({ showErrorToast: false });
  const [openedCode, setOpenedCode] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openDialler() {
    if (await dial(code)) {
      setOpenedCode(code);
    } else {
      setIsSheetOpen(true);
    }
  }

  function confirmCode() {
    setOpenedCode(null);
    setIsSheetOpen(false);
    onConfirm();
  }

  return (
    <>
      {openedCode === code ? (
        <>
          <Button icon="check" label={t('confirm')} loading={isConfirming} onPress={confirmCode} />
          <Button variant="plain" label={t('reopen')} onPress={openDialler} />
        </>
      ) : (
        <>
          <Button icon="dialpad" label={t('open')} onPress={openDialler} />
          <Button variant="plain" label={t('skip')} loading={isConfirming} onPress={confirmCode} />
        </>
      )}
      <ManualDialSheet
        visible={isSheetOpen}
        code={code}
        onConfirm={confirmCode}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
