import { useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface CodeFieldProps extends Pick<BaseInputProps, 'autoFocus' | 'editable' | 'ref'> {
  /** Read by screen readers. */
  label: string;
  value: string;
  /** Receives at most `CODE_LENGTH` digits, whatever was typed or pasted. */
  onChangeText: (code: string) => void;
  error?: string | null;
}

export function CodeField({ label, value, onChangeText, error, ...inputProps }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </View>
        <BaseInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} align="center" /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  // One input covers the cells so that paste and autofill work. iOS ignores touches at opacity 0.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
