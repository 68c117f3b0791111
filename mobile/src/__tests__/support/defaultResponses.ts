import { buildMe, buildPage } from './builders';

/** The responses of an active Premium account without data. A test overrides those it needs. */
export const DEFAULT_RESPONSES = {
  'GET /health': { status: 'ok' },
  'POST /auth/refresh': { access_token: 'renewed-token' },
  'DELETE /auth/session': undefined,
  'PUT /push-tokens': undefined,
  'GET /me': buildMe(),
  'GET /me/forwarding-check': { state: 'failed', remaining_s: 0 },
  'GET /subscription/availability': { service_number_available: true },
  'GET /messages': buildPage([]),
  'POST /messages/find-missing': { ids: [] },
  'GET /calls': buildPage([]),
  'GET /calls/statistics': { days: [] },
  'GET /callers': { numbers: [], labels: {} },
  'GET /greetings': buildPage([]),
  'GET /groups': buildPage([]),
  'GET /blocks': buildPage([]),
  'GET /blocked-prefixes': buildPage([]),
  'GET /countries': { countries: [] },
};
