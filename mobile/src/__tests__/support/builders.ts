import type { Me } from '../../api/me';
import { START_TIME } from './clock';

type NestedField = 'subscription' | 'usage' | 'preferences';
type MeOverrides = Partial<Omit<Me, NestedField>> & { [Field in NestedField]?: Partial<Me[Field]> };

/** Builds an active Premium account with a verified line. Nested overrides are merged. */
export function buildMe({ subscription, usage, preferences, ...fields }: MeOverrides = {}): Me {
  return {
    id: '5b0f6c0e-6f0b-4a57-9d53-0c2f3f5f7a11',
    email: 'giulia@example.com',
    has_password: true,
    locale: 'it',
    created_at: '2026-03-02T09:00:00Z',
    phone_e164: '+393335550100',
    network: 'tim',
    service_number: '+390255500142',
    forwarding_verified: true,
    last_forwarded_call_at: null,
    delayed_network: 'iliad',
    unread_message_count: 0,
    ...fields,
    subscription: {
      plan: 'premium_year',
      status: 'active',
      period_end: START_TIME.add(6, 'month').toISOString(),
      store: 'apple',
      auto_renews: true,
      ...subscription,
    },
    usage: {
      date: START_TIME.format('YYYY-MM-DD'),
      resets_at: START_TIME.add(1, 'day').toISOString(),
      full_messages: 0,
      message_limit: null,
      answered_call_count: 0,
      ...usage,
    },
    preferences: {
      notify_messages: true,
      notify_missed_calls: true,
      reject_withheld: false,
      reject_known_spam: false,
      ...preferences,
    },
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, next_cursor: nextCursor };
}
