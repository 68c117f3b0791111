import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormField } from './useFormField';

// The server validates strictly. This pattern catches typing errors without refusing real addresses.
const emailSchema = z.email({ pattern: /^[^\s@,;]+@([^\s@,;.]+\.)+[^\s@,;.]{2,}$/ }).max(254);

/** State of an `EmailField`, which is validated on submission and not while typing. */
export function useEmailInput(initialText = '') {
  const { t } = useTranslation('auth');
  const { text, setError, props: fieldProps } = useFormField({ initialText });

  /** Returns the normalized address, or shows an error and returns null. */
  function validateEmail(): string | null {
    const email = text.trim().toLowerCase();
    if (emailSchema.safeParse(email).success) {
      return email;
    }
    setError(t(email === '' ? 'email.missing' : 'email.invalid'));
    return null;
  }

  return { fieldProps, setError, validateEmail };
}
