import type { Push, PushEvent } from '../../src/services/types';
import { createEmitter } from './emitter';

export interface FakePush extends Push {
  /** Null while the device is not registered. */
  currentToken: string | null;
  badgeCount: number;
  /** A tap without a listener waits for the first one, as in a cold start. */
  emit(event: PushEvent): void;
  refreshToken(): void;
}

function generateToken(): string {
  return `dev-push-${Math.random().toString(36).slice(2)}`;
}

export function createFakePush(): FakePush {
  const events = createEmitter<PushEvent>();
  const tokens = createEmitter<string>();
  let pendingTap: PushEvent | null = null;

  const push: FakePush = {
    currentToken: null,
    badgeCount: 0,
    async register() {
      push.currentToken ??= generateToken();
    },
    async token() {
      if (push.currentToken === null) {
        throw new Error('Push.token was called before Push.register');
      }
      return push.currentToken;
    },
    onMessage(listener) {
      if (pendingTap !== null) {
        listener(pendingTap);
        pendingTap = null;
      }
      return events.subscribe(listener);
    },
    onTokenRefresh: tokens.subscribe,
    async setBadgeCount(unreadCount) {
      push.badgeCount = unreadCount;
    },
    async unregister() {
      push.currentToken = null;
      push.badgeCount = 0;
    },
    emit(event) {
      if (events.hasListeners()) {
        events.emit(event);
      } else if (event.trigger === 'tapped') {
        pendingTap = event;
      }
    },
    refreshToken() {
      push.currentToken = generateToken();
      tokens.emit(push.currentToken);
    },
  };
  return push;
}
