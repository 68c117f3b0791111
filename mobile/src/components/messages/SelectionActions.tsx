import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/messages';
import { useUpdateReadState } from '../../hooks/messages';
import type { MessageSelection } from '../../hooks/useMessageSelection';
import { createThemedStyles } from '../../theme';
import { Button } from '../ui';

interface SelectionActionsProps {
  selection: MessageSelection;
  onDelete: (messages: Message[]) => void;
}

export function SelectionActions({
  selection: { selectedMessages, endSelection },
  onDelete,
}: SelectionActionsProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const updateReadState = useUpdateReadState();
  const count = selectedMessages.length;
  const isAllRead = count > 0 && selectedMessages.every((message) => message.read);

  function toggleReadState() {
    const ids = selectedMessages.map(({ id }) => id);
    updateReadState.mutate({ ids, read: !isAllRead }, { onSuccess: endSelection });
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t(isAllRead ? 'actions.markUnread' : 'actions.markRead', { count })}
        size="small"
        disabled={count === 0}
        loading={updateReadState.isPending}
        onPress={toggleReadState}
        style={styles.button}
      />
      <Button
        label={t('actions.delete')}
        variant="dangerTinted"
        size="small"
        disabled={count === 0}
        onPress={() => onDelete(selectedMessages)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: 52 },
}));
