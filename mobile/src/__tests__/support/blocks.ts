import type { BlockedPrefix } from '../../api/blockedPrefixes';
import type { BlockEntry } from '../../api/blocks';

const CREATED_AT = '2026-12-01T09:00:00Z';

export function buildBlockEntry(overrides: Partial<BlockEntry> = {}): BlockEntry {
  return {
    id: 'block-1',
    number_e164: '+390255500911',
    reason: 'spam',
    blocked_count: 0,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildBlockedPrefix(
  prefix: string,
  overrides: Partial<BlockedPrefix> = {},
): BlockedPrefix {
  return {
    id: `prefix-${prefix.slice(1)}`,
    prefix,
    country_name: null,
    blocked_count: 0,
    created_at: CREATED_AT,
    ...overrides,
  };
}
