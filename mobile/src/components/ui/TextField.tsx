import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextInput } from 'react-native';

import { createThemedStyles } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<BaseInputProps, 'style'> {
  label: string;
  value: string;
  error?: string | null;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  prefix?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  characterLimit,
  trailing,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  // Counts code points, as the server does.
  const characterCount = [...inputProps.value].length;
  const isOverLimit = characterLimit !== undefined && characterCount > characterLimit;
  const isInvalid = Boolean(error) || isOverLimit;

  return (
    <View style={styles.field}>
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.touchTarget}
        >
          <Text aria-hidden variant="caption" color="textSecondary">
            {label}
          </Text>
          <View style={styles.inputLine}>
            {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
            <BaseInput
              {...inputProps}
              ref={inputRef}
              aria-label={label}
              style={inputProps.multiline ? styles.multilineInput : styles.input}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
            />
          </View>
        </Pressable>
        {trailing}
      </View>
      {Boolean(error || hint || characterLimit) && (
        <View style={styles.footer}>
          <View style={styles.footerMessage}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </View>
          {characterLimit !== undefined && (
            <Text variant="caption" color={isOverLimit ? 'danger' : 'textSecondary'}>
              {t('characterCount', { characterCount, characterLimit })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, typography }) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  touchTarget: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.rowInset },
  inputLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { minHeight: 24 },
  multilineInput: {
    minHeight: 6 * typography.body.lineHeight,
    maxHeight: 9 * typography.body.lineHeight,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  footerMessage: { flex: 1 },
}));
