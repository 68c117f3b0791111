// Entry point of debug builds. It needs no store account and no Firebase project.
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { App } from '../src/App';
import { registerPhoneApp } from '../src/services/native/registerPhoneApp';
import { createFakeBilling } from './fakes/billing';
import { createFakeCrashReporter } from './fakes/crashReporter';
import { createFakePush } from './fakes/push';

// The Android emulator reaches the host's loopback interface at 10.0.2.2.
const DEFAULT_API_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

registerPhoneApp(App, (offlineCache) => ({
  apiUrl: Config.API_URL ?? DEFAULT_API_URL,
  crashReporter: createFakeCrashReporter(),
  billing: createFakeBilling(offlineCache),
  push: createFakePush(),
}));
