import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../utils/errorMessage';

test('an API error is displayed by its code', () => {
  const error = new ApiError('audio_too_long', 'duration_s=75 exceeds limit 60');

  expect(getErrorMessage(error)).toBe('Il saluto può durare al massimo un minuto.');
});

test.each([
  new ApiError('code_of_a_newer_server' as ApiErrorCode, 'unknown code'),
  new TypeError('undefined is not a function'),
])('%s is displayed as a generic message', (error) => {
  expect(getErrorMessage(error)).toBe('Qualcosa è andato storto. Riprova\u00a0tra\u00a0poco.');
});
