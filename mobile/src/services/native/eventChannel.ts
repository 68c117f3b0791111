import type { Unsubscribe } from '../types';

interface EventChannel<Event> {
  /** Drops `event` when there is no listener. */
  emit(event: Event): void;
  /** Without a listener, buffers the latest `event` for the next subscriber. */
  emitOrBuffer(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export function createEventChannel<Event extends object>(): EventChannel<Event> {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvent: Event | null = null;

  function emit(event: Event): void {
    listeners.forEach((listener) => listener(event));
  }

  function emitOrBuffer(event: Event): void {
    bufferedEvent = listeners.size === 0 ? event : null;
    emit(event);
  }

  return {
    emit,
    emitOrBuffer,
    subscribe(listener) {
      listeners.add(listener);
      if (bufferedEvent) {
        emitOrBuffer(bufferedEvent);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
