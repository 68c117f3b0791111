import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockEntry } from '../../hooks/blocks';
import { BlockNumberSheet } from '../blocks/BlockNumberSheet';
import { AddToGroupSheet } from '../groups/AddToGroupSheet';
import { ActionSheet, type ActionSheetProps } from '../ui';

interface NumberActionsSheetProps extends ActionSheetProps {
  /** In E.164. */
  number: string;
}

/** Offers `actions`, then the group and block actions of `number`, each with its own sheet. */
export function NumberActionsSheet({ number, actions, ...sheetProps }: NumberActionsSheetProps) {
  const { t } = useTranslation('calls', { keyPrefix: 'actions' });
  const isBlocked = Boolean(useBlockEntry(number).data);
  const [openSheet, setOpenSheet] = useState<'addToGroup' | 'block' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ActionSheet
        {...sheetProps}
        actions={[
          ...actions,
          {
            label: t('addToGroup'),
            icon: 'account-multiple-plus-outline',
            onPress: () => setOpenSheet('addToGroup'),
          },
          {
            label: t(isBlocked ? 'unblock' : 'block'),
            icon: isBlocked ? 'lock-open-outline' : 'cancel',
            tone: 'warning',
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      <AddToGroupSheet visible={openSheet === 'addToGroup'} number={number} onClose={closeSheet} />
      <BlockNumberSheet visible={openSheet === 'block'} number={number} onClose={closeSheet} />
    </>
  );
}
