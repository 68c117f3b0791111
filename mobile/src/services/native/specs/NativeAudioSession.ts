import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** Adds what nitro-sound lacks: the screen stays on, and other apps' audio pauses and resumes. */
export interface Spec extends TurboModule {
  /** Idempotent. Android rejects with the code `audio_focus_denied`, as during a phone call. */
  activateSession(): Promise<void>;
  deactivateSession(): void;
  /** Android only, also when headphones disconnect. iOS stops interrupted audio by itself. */
  readonly onFocusLoss: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioSession');
