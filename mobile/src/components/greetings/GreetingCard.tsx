import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { GradientCard, Icon, Text, Touchable, useIsShortScreen } from '../ui';

/** A longer text is set in a smaller size, at which the whole system greeting fits. */
const MAX_LARGE_TEXT_LENGTH = 90;

interface GreetingCardProps {
  caption: string;
  text: string;
  playButton?: ReactNode;
  /** Makes `text` a button named `edit.label`. */
  edit?: { label: string; onPress: () => void };
}

/** The gradient card that quotes what callers hear. */
export function GreetingCard({ caption, text, playButton, edit }: GreetingCardProps) {
  const styles = useStyles();
  const largeVariant = useIsShortScreen() ? 'body' : 'subheading';

  const quote = (
    <Text
      variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'bodySmall' : largeVariant}
      weight="semibold"
      color="onGradient"
      numberOfLines={7}
    >
      {text}
    </Text>
  );

  return (
    <GradientCard style={styles.card}>
      <Text variant="bodySmall" color="onGradient">
        {caption}
      </Text>
      <View style={styles.content}>
        {edit ? (
          <Touchable
            role="button"
            aria-label={edit.label}
            accessibilityHint={text}
            onPress={edit.onPress}
            style={styles.texts}
          >
            {quote}
            <View style={styles.editLabel}>
              <Icon name="pencil-outline" size={16} color="onGradient" />
              <Text variant="bodySmall" weight="semibold" color="onGradient" style={styles.texts}>
                {edit.label}
              </Text>
            </View>
          </Touchable>
        ) : (
          <View style={styles.texts}>{quote}</View>
        )}
        {playButton}
      </View>
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  editLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
}));
