import { ApiError } from '../api/ApiError';
import { i18n } from '../i18n';

/** Returns the Italian text for `error`. A code without an entry in errors.json is a type error. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'internal_error';
  // The second key covers a code that a newer server added.
  return i18n.t([code, 'internal_error'], { ns: 'errors' });
}
