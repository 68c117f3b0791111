import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { GradientCard, Icon, Text, Touchable } from '../ui';

interface GreetingCardProps {
  caption: string;
  text: string;
  playButton?: ReactNode;
  /** Makes the texts a button named `edit.label`. */
  edit?: { label: string; onPress: () => void };
}

/** The gradient card that quotes what callers hear. */
export function GreetingCard({ caption, text, playButton, edit }: GreetingCardProps) {
  const styles = useStyles();

  const texts = (
    <>
      <Text variant="bodySmall" color="onGradient">
        {caption}
      </Text>
      <Text variant="subheading" color="onGradient" numberOfLines={4}>
        {text}
      </Text>
    </>
  );

  return (
    <GradientCard style={styles.card}>
      {edit ? (
        <Touchable
          role="button"
          aria-label={edit.label}
          accessibilityHint={text}
          onPress={edit.onPress}
          style={styles.texts}
        >
          {texts}
          <View style={styles.editLabel}>
            <Icon name="pencil-outline" size={16} color="onGradient" />
            <Text variant="bodySmall" weight="semibold" color="onGradient">
              {edit.label}
            </Text>
          </View>
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {playButton}
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  editLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
}));
