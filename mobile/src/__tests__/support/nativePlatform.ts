import { Platform } from 'react-native';

const DEFAULT_PLATFORM = Platform.OS;

/** Applies until the end of the current test. */
export function setPlatform(platform: typeof Platform.OS) {
  Platform.OS = platform;
}

afterEach(() => setPlatform(DEFAULT_PLATFORM));
