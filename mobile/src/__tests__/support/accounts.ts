import type { Me } from '../../api/me';
import { buildMe } from './builders';
import { server } from './fakeServer';

/** Has entered its mobile number, and has never subscribed. */
export const UNSUBSCRIBED_ACCOUNT = buildMe({
  service_number: null,
  forwarding_verified: false,
  subscription: {
    plan: 'none',
    status: 'expired',
    period_end: null,
    store: null,
    auto_renews: false,
  },
});

export const NEW_ACCOUNT: Me = { ...UNSUBSCRIBED_ACCOUNT, phone_e164: null, network: null };

export const EXPIRED_ACCOUNT = buildMe({
  subscription: {
    plan: 'premium_month',
    status: 'expired',
    period_end: '2026-12-20T12:00:00Z',
    auto_renews: false,
  },
});

/** Answers `route` with `me`, which from then on is also the answer to `GET /me`. */
export function serveAccountUpdate(route: Parameters<typeof server.handle>[0], me: Me): void {
  server.handle(route, () => {
    server.respond('GET /me', me);
    return me;
  });
}
