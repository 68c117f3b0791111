import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messages';
import { getCallerNumber } from '../../utils/caller';
import { parsePhoneNumber } from '../../utils/phoneNumber';
import { useNumberActions } from '../caller/useNumberActions';
import { DeleteMessagesSheet } from '../messages/DeleteMessagesSheet';
import { Button } from '../ui';
import { ActionTile } from './ActionTile';

function NumberActions({ number }: { number: string }) {
  const { blockAction, groupAction, sheets } = useNumberActions(number);

  return (
    <>
      <ActionTile {...blockAction} />
      <ActionTile {...groupAction} />
      {sheets}
    </>
  );
}

/** The edits that a message offers, each confirmed in its own sheet. */
export function MessageActions({ message }: { message: Message }) {
  const { t } = useTranslation();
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
        <Button {...deleteAction} variant="dangerTinted" />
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

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
