import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

// The server validates strictly. This pattern catches typing errors without refusing real addresses.
const emailSchema = z.email({ pattern: /^[^\s@,;]+@([^\s@,;.]+\.)+[^\s@,;.]{2,}$/ }).max(254);

/** State of an `EmailField`, which is validated on submission and not while typing. */
export function useEmailInput(initialText = '') {
  const { t } = useTranslation('auth');
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  /** Returns the normalized address, or shows an error and returns null. */
  function validateEmail(): string | null {
    const email = text.trim().toLowerCase();
    if (emailSchema.safeParse(email).success) {
      return email;
    }
    setError(t(email === '' ? 'email.missing' : 'email.invalid'));
    return null;
  }

  return { fieldProps: { value: text, onChangeText: changeText, error }, setError, validateEmail };
}
