import type { Schemas } from './types';

export type ApiErrorCode = Schemas['ErrorCode'] | 'network_error';

/** The rejection of every failed API request. `message` is technical; users see `getErrorMessage`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
