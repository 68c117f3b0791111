import type { Unsubscribe } from '../../src/services/types';

export function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
}
