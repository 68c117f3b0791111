import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { FilterChip } from './FilterChip';

interface FilterChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice row of chips that scrolls across the screen gutters. */
export function FilterChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipGroupProps<Value>) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
