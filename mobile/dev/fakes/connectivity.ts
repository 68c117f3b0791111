import type { Connectivity } from '../../src/services/types';
import { createEmitter } from './emitter';

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isCurrentlyConnected = true;
  return {
    onChange(listener) {
      listener(isCurrentlyConnected);
      return changes.subscribe(listener);
    },
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      changes.emit(isConnected);
    },
  };
}
