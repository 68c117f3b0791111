import { useState } from 'react';

import { ApiError, type ApiErrorCode } from '../api/ApiError';
import { showToast } from '../components/ui';
import { getErrorMessage } from '../utils/errorMessage';

interface FormFieldOptions {
  initialText?: string;
  /** The API errors that concern this field, each with the message to show beside it. */
  errorMessages?: Partial<Record<ApiErrorCode, string>>;
}

/** Holds the text and the error of a `TextField`. Typing clears the error. */
export function useFormField({ initialText = '', errorMessages = {} }: FormFieldOptions = {}) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  /** An error that is not in `errorMessages`, such as being offline, is shown as a toast. */
  function showRequestError(requestError: Error) {
    const fieldMessage = requestError instanceof ApiError && errorMessages[requestError.code];
    if (fieldMessage) {
      setError(fieldMessage);
    } else {
      showToast(getErrorMessage(requestError), 'error');
    }
  }

  return {
    text,
    setError,
    showRequestError,
    props: { value: text, error, onChangeText: changeText },
  };
}
