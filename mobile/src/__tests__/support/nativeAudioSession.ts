import { NativeModules } from 'react-native';

/** Stands in for the native code. Import it before the module that loads the spec. */
export const nativeAudioSession = {
  isActive: false,
  isFocusDenied: false,
  emitFocusLoss: () => {},

  async activateSession() {
    if (this.isFocusDenied) {
      throw new Error('requestAudioFocus returned result=0');
    }
    this.isActive = true;
  },

  deactivateSession() {
    this.isActive = false;
  },

  onFocusLoss(listener: () => void) {
    this.emitFocusLoss = listener;
  },
};

NativeModules.AudioSession = nativeAudioSession;

beforeEach(() => {
  nativeAudioSession.isActive = false;
  nativeAudioSession.isFocusDenied = false;
});
