import { TextField, type TextFieldProps } from './TextField';

const DEFAULT_COUNTRY_CODE = '+39';
const INTERNATIONAL_NUMBER_PATTERN = /^[^\d+]*(\+|00)/;

/** Keeps the text as typed, and shows the default country code until the text has its own. */
export function PhoneNumberField(fieldProps: Omit<TextFieldProps, 'prefix'>) {
  const hasCountryCode = INTERNATIONAL_NUMBER_PATTERN.test(fieldProps.value);

  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      autoCorrect={false}
      prefix={hasCountryCode ? undefined : DEFAULT_COUNTRY_CODE}
      {...fieldProps}
    />
  );
}
