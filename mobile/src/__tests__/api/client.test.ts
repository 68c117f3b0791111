import { apiClient, fetchAudio } from '../../api/client';
import { selectIsOnline, setHasNetwork, useConnectionStore } from '../../store/connection';
import { getAccessToken, startSession } from '../../store/session';
import { ErrorReply, server } from '../support/fakeServer';

beforeEach(() => {
  setHasNetwork(true);
  startSession('first-token');
});

test('a request carries the access token', async () => {
  await apiClient.get('/me');

  expect(server.getRequests('GET /me')[0]?.headers.Authorization).toBe('Bearer first-token');
});

test.each([
  [409, 'duplicate_number', 'duplicate_number'],
  [503, 'mail_unavailable', 'mail_unavailable'],
  [503, 'service_unavailable', 'network_error'],
  [502, undefined, 'network_error'],
  [503, undefined, 'network_error'],
  [504, undefined, 'network_error'],
  [500, undefined, 'internal_error'],
] as const)('status %d with code %s rejects with %s', async (status, code, expectedCode) => {
  server.fail('GET /me', status, code);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: expectedCode });
});

test('a refused audio request rejects with the code in its binary body', async () => {
  server.fail('POST /greetings/preview', 422, 'unspeakable_text');

  const request = fetchAudio('/greetings/preview', { method: 'POST' });

  await expect(request).rejects.toMatchObject({ code: 'unspeakable_text' });
});

test('a 401 from a proxy does not end the session', async () => {
  server.fail('GET /me', 401);

  await expect(apiClient.get('/me')).rejects.toThrow();

  expect(getAccessToken()).toBe('first-token');
});

test('a late refusal of a replaced token does not end the new session', async () => {
  server.handle('GET /me', () => {
    startSession('second-token');
    return new ErrorReply(401, 'unauthorized');
  });

  await expect(apiClient.get('/me')).rejects.toThrow();

  expect(getAccessToken()).toBe('second-token');
});

test('a cancelled request does not mark the app offline', async () => {
  const abortController = new AbortController();
  abortController.abort();

  await expect(apiClient.get('/me', { signal: abortController.signal })).rejects.toThrow();

  expect(selectIsOnline(useConnectionStore.getState())).toBe(true);
});
