import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../components/ui';

interface DiscardConfirmation {
  /** The screen must render this. */
  discardSheet: ReactElement;
  /** Goes back without the question, for use after a successful save. */
  leaveScreen(): void;
}

/** Asks before a back button or gesture removes a screen that has unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function leaveScreen() {
    isLeavingRef.current = true;
    navigation.goBack();
  }

  function discardChanges() {
    if (blockedAction !== null) {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    }
  }

  const discardSheet = (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t('discard.title')}
      description={t('discard.description')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, leaveScreen };
}
