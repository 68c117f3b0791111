import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { formatDuration } from '../../utils/date';
import { Badge, Card, Text, useIsShortScreen, Waveform } from '../ui';

interface RecorderLayoutProps {
  badge: ComponentProps<typeof Badge>;
  timeMs: number;
  caption: string;
  waveform: Pick<ComponentProps<typeof Waveform>, 'levels' | 'progress'>;
  control: ReactNode;
  footer: ReactNode;
}

/** The frame that recording and review share, so that the main button does not move between them. */
export function RecorderLayout({
  badge,
  timeMs,
  caption,
  waveform,
  control,
  footer,
}: RecorderLayoutProps) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();

  return (
    <Card style={[styles.card, isShortScreen && styles.shortCard]}>
      <View style={styles.timer}>
        <Badge {...badge} />
        <Text
          role="timer"
          variant="display"
          style={[styles.time, isShortScreen && styles.shortTime]}
        >
          {formatDuration(timeMs / 1000)}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {caption}
        </Text>
      </View>
      <Waveform {...waveform} height={isShortScreen ? 44 : 84} />
      {control}
      <View style={styles.footer}>{footer}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  shortCard: { gap: spacing.sm, paddingBottom: spacing.sm },
  timer: { alignItems: 'center' },
  time: { marginTop: spacing.md, fontVariant: ['tabular-nums'] },
  shortTime: { marginTop: 0 },
  footer: { minHeight: 44, justifyContent: 'center' },
}));
