import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Greeting } from '../../api/greetings';
import { useDeleteGreeting } from '../../hooks/greetings';
import { getGreetingTarget } from '../../utils/greetingTargets';
import { ConfirmSheet, IconButton, showToast } from '../ui';
import { useTargetPresentation } from './useTargetPresentation';

interface DeleteGreetingButtonProps {
  greeting: Greeting;
  onDeleted?: () => void;
}

export function DeleteGreetingButton({ greeting, onDeleted }: DeleteGreetingButtonProps) {
  const { t } = useTranslation(['greetings', 'common']);
  const { title } = useTargetPresentation(getGreetingTarget(greeting));
  const deleteGreeting = useDeleteGreeting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function handleConfirm() {
    deleteGreeting.mutate(greeting.id, {
      onSuccess: () => {
        showToast(t('deletion.done'), 'success');
        onDeleted?.();
      },
      onSettled: closeSheet,
    });
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('deletion.label', { title })}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('deletion.title')}
        description={t(`kinds.${greeting.kind}.afterDeletion`, { title })}
        confirmLabel={t('common:delete')}
        loading={deleteGreeting.isPending}
        onConfirm={handleConfirm}
        onClose={closeSheet}
      />
    </>
  );
}
