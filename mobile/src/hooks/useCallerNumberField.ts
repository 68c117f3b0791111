import { useTranslation } from 'react-i18next';

import { parsePhoneNumber } from '../utils/phoneNumber';
import { useFormField, type DraftRef } from './useFormField';

/** Holds the state of a `PhoneNumberField` in which the user types another person's number. */
export function useCallerNumberField(
  draftRef: DraftRef,
  { duplicateMessage }: { duplicateMessage?: string } = {},
) {
  const { t } = useTranslation(['contacts', 'errors']);
  const invalidMessage = t('errors:invalid_phone_number');
  const field = useFormField({
    draftRef,
    errorMessages: { invalid_phone_number: invalidMessage, duplicate_number: duplicateMessage },
  });

  /** Returns the number in E.164, or shows the field's error and returns null. */
  function validateNumber(): string | null {
    const number = parsePhoneNumber(field.text);
    if (number === null) {
      field.setError(field.text.trim() === '' ? t('numberField.required') : invalidMessage);
    }
    return number;
  }

  return {
    validateNumber,
    showRequestError: field.showRequestError,
    clearDraft: field.clearDraft,
    // Autofill would suggest the user's own number.
    props: { ...field.props, label: t('numberField.label'), autoComplete: 'off' as const },
  };
}
