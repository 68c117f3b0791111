import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
// React Native's own Pressable does not yield to the swipe gesture around the card.
import { Pressable } from 'react-native-gesture-handler';

import type { Message } from '../../api/messages';
import { useCaller } from '../../hooks/useCaller';
import { createThemedStyles, PRESSED_OPACITY } from '../../theme';
import { formatDuration, formatRelativeDate } from '../../utils/date';
import { CallerAvatar } from '../caller/CallerAvatar';
import { CallerBadges, getCallerBadges } from '../caller/CallerBadges';
import { Badge, Card, Icon, SelectionMark, Text, Touchable, useIsNarrowScreen } from '../ui';
import { getTranscriptText, TranscriptPreview } from './TranscriptPreview';

interface MessageCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  message: Message;
  now: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function MessageCard({ message, now, isSelected, ...pressableProps }: MessageCardProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const caller = useCaller(message);
  const isNarrowScreen = useIsNarrowScreen();
  const date = formatRelativeDate(message.started_at, now);
  const label = [
    caller.displayName,
    ...(message.read ? [] : [t('row.unread')]),
    ...getCallerBadges(caller).map((badge) => badge.label),
    date,
    t('row.duration', { count: message.duration_s }),
    getTranscriptText(message),
  ].join(', ');

  const card = (
    <Card highlighted={isSelected} style={styles.card}>
      {isSelected === undefined ? (
        <CallerAvatar caller={caller} />
      ) : (
        <View style={styles.selectionMark}>
          <SelectionMark kind="checkbox" checked={isSelected} />
        </View>
      )}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          {!message.read && <Icon name="circle" size={10} color="primary" />}
          <Text weight={message.read ? 'medium' : 'bold'} numberOfLines={1} style={styles.name}>
            {caller.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {date}
          </Text>
        </View>
        <TranscriptPreview message={message} />
        <View style={styles.badges}>
          <Badge icon="play" label={formatDuration(message.duration_s)} />
          <CallerBadges caller={caller} compact={isNarrowScreen} />
        </View>
      </View>
    </Card>
  );

  if (isSelected !== undefined) {
    return (
      <Touchable role="checkbox" aria-label={label} aria-checked={isSelected} {...pressableProps}>
        {card}
      </Touchable>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      style={({ pressed }) => pressed && styles.pressed}
      {...pressableProps}
    >
      {card}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  pressed: { opacity: PRESSED_OPACITY },
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.rowInset,
  },
  selectionMark: { padding: 10 },
  content: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  // With large text the date wraps instead of taking the name's space.
  name: { flexGrow: 1, flexBasis: '55%' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
}));
