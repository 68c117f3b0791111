import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockEntry } from '../../hooks/blocks';
import { BlockNumberSheet } from '../blocks/BlockNumberSheet';
import { AddToGroupSheet } from '../groups/AddToGroupSheet';
import type { SheetAction } from '../ui';

/** The block and group actions of the E.164 `number`, and the `sheets` that they open. */
export function useNumberActions(number: string) {
  const { t } = useTranslation('calls', { keyPrefix: 'actions' });
  const isBlocked = Boolean(useBlockEntry(number).data);
  const [openSheet, setOpenSheet] = useState<'block' | 'group' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const blockAction: SheetAction = {
    label: t(isBlocked ? 'unblock' : 'block'),
    icon: isBlocked ? 'lock-open-variant-outline' : 'cancel',
    tone: 'warning',
    onPress: () => setOpenSheet('block'),
  };
  const groupAction: SheetAction = {
    label: t('addToGroup'),
    icon: 'account-multiple-plus-outline',
    onPress: () => setOpenSheet('group'),
  };
  const sheets = (
    <>
      <BlockNumberSheet visible={openSheet === 'block'} number={number} onClose={closeSheet} />
      <AddToGroupSheet visible={openSheet === 'group'} number={number} onClose={closeSheet} />
    </>
  );

  return { blockAction, groupAction, sheets };
}
