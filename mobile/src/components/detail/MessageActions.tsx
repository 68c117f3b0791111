import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { createThemedStyles } from '../../theme';
import { getCallerNumber } from '../../utils/caller';
import { parsePhoneNumber } from '../../utils/phoneNumber';
import { DeleteMessagesSheet } from '../messages/DeleteMessagesSheet';
import { COMPACT_MAX_FONT_SCALE, IconTile, Text, Touchable } from '../ui';

const ACTION_TILES = {
  block: { icon: 'cancel', tone: 'warning' },
  addToGroup: { icon: 'account-multiple-plus-outline', tone: 'primary' },
  delete: { icon: 'trash-can-outline', tone: 'danger' },
} as const;

type ActionName = keyof typeof ACTION_TILES;

/** The edits that a message offers, each confirmed in its own sheet. */
export function MessageActions({ message }: { message: Message }) {
  const { t } = useTranslation('detail', { keyPrefix: 'actions' });
  const styles = useStyles();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<ActionName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  // Blocks and groups take E.164 numbers only, which excludes a caller id such as `190`.
  const number = parsePhoneNumber(getCallerNumber(message) ?? '');
  const actionNames: ActionName[] = number ? ['block', 'addToGroup', 'delete'] : ['delete'];

  return (
    <View style={styles.actions}>
      {actionNames.map((name) => (
        <Touchable
          key={name}
          role="button"
          onPress={() => setOpenSheet(name)}
          style={[styles.action, name === 'addToGroup' && styles.wideAction]}
        >
          <IconTile {...ACTION_TILES[name]} size={52} />
          <Text
            variant="caption"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t(name)}
          </Text>
        </Touchable>
      ))}
      <DeleteMessagesSheet
        messages={openSheet === 'delete' ? [message] : []}
        onClose={closeSheet}
        onDeleted={navigation.goBack}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', justifyContent: 'center', paddingBottom: spacing.sm },
  action: { width: '30%', alignItems: 'center', gap: spacing.xs },
  wideAction: { width: '40%' },
}));
