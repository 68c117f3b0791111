import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, selected, onPress }: FilterChipProps) {
  const styles = useStyles();

  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, selected && styles.selectedChip]}>
        <Text variant="bodySmall" weight="semibold" color={selected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
