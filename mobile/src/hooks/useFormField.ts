import { useRef, useState, type RefObject } from 'react';

import { ApiError, type ApiErrorCode } from '../api/ApiError';
import { showToast } from '../components/ui';
import { getErrorMessage } from '../utils/errorMessage';

/** The unsaved text of a field, or null. */
export type DraftRef = RefObject<string | null>;

/** A closed sheet unmounts its fields, so the sheet's owner holds their drafts. */
export function useDraftRef(): DraftRef {
  return useRef(null);
}

interface FormFieldOptions {
  initialText?: string;
  /** Receives the typed text, which replaces `initialText` at the next mount until `clearDraft`. */
  draftRef?: DraftRef;
  /** The API errors that concern this field, each with the message to show beside it. */
  errorMessages?: Partial<Record<ApiErrorCode, string>>;
}

/** Holds the text and the error of a `TextField`. Typing clears the error. */
export function useFormField({
  initialText = '',
  draftRef,
  errorMessages = {},
}: FormFieldOptions = {}) {
  const [text, setText] = useState(() => draftRef?.current ?? initialText);
  const [error, setError] = useState<string | null>(null);

  function setDraft(draft: string | null) {
    if (draftRef) {
      draftRef.current = draft;
    }
  }

  function changeText(newText: string) {
    setDraft(newText);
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
    clearDraft: () => setDraft(null),
    props: { value: text, error, onChangeText: changeText },
  };
}
