import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Card } from './Card';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface SelectableCardProps {
  /** Read by screen readers instead of `children`. */
  label: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  children: ReactNode;
}

export function SelectableCard({
  label,
  selected,
  children,
  ...touchableProps
}: SelectableCardProps) {
  const styles = useStyles();

  return (
    <Touchable role="radio" aria-label={label} aria-checked={selected} {...touchableProps}>
      <Card highlighted={selected} style={styles.card}>
        <SelectionMark checked={selected} />
        <View style={styles.content}>{children}</View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
}));
