import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { useBlockEntry } from '../../hooks/blocks';
import { createThemedStyles } from '../../theme';
import { getCallerNumber } from '../../utils/caller';
import { parsePhoneNumber } from '../../utils/phoneNumber';
import { BlockNumberSheet } from '../blocks/BlockNumberSheet';
import { AddToGroupSheet } from '../groups/AddToGroupSheet';
import { DeleteMessagesSheet } from '../messages/DeleteMessagesSheet';
import { Button } from '../ui';
import { ActionTile } from './ActionTile';

function NumberActions({ number }: { number: string }) {
  const { t } = useTranslation('detail', { keyPrefix: 'actions' });
  const blockEntry = useBlockEntry(number).data;
  const [openSheet, setOpenSheet] = useState<'block' | 'group' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ActionTile
        icon={blockEntry ? 'lock-open-variant-outline' : 'cancel'}
        tone="warning"
        label={t(blockEntry ? 'unblock' : 'block')}
        onPress={() => setOpenSheet('block')}
      />
      <ActionTile
        icon="account-multiple-plus-outline"
        tone="primary"
        label={t('addToGroup')}
        onPress={() => setOpenSheet('group')}
      />
      <BlockNumberSheet visible={openSheet === 'block'} number={number} onClose={closeSheet} />
      <AddToGroupSheet visible={openSheet === 'group'} number={number} onClose={closeSheet} />
    </>
  );
}

/** The edits that a message offers, each confirmed in its own sheet. */
export function MessageActions({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  // Blocks and groups take E.164 numbers only, which excludes a caller id such as `190`.
  const number = parsePhoneNumber(getCallerNumber(message) ?? '');
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('delete'),
    onPress: () => setIsDeleteSheetOpen(true),
  } as const;

  return (
    <>
      {number === null ? (
        <Button {...deleteAction} variant="dangerTinted" style={styles.deleteButton} />
      ) : (
        <View style={styles.tiles}>
          <NumberActions number={number} />
          <ActionTile {...deleteAction} tone="danger" />
        </View>
      )}
      <DeleteMessagesSheet
        messages={isDeleteSheetOpen ? [message] : []}
        onClose={() => setIsDeleteSheetOpen(false)}
        onDeleted={navigation.goBack}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  deleteButton: { marginBottom: spacing.xs },
  tiles: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: spacing.sm },
}));
