import Config from 'react-native-config';

import { App } from './src/App';
import { createBilling } from './src/services/native/billing';
import { createCrashReporter } from './src/services/native/crashReporter';
import { createPush } from './src/services/native/push';
import { registerPhoneApp } from './src/services/native/registerPhoneApp';

if (!Config.API_URL) {
  throw new Error('API_URL is not set: define it in mobile/.env and rebuild the app');
}

// Created at load time, because each adapter installs handlers that must precede the first render.
const remoteServices = {
  apiUrl: Config.API_URL,
  crashReporter: createCrashReporter(),
  billing: createBilling(),
  push: createPush(),
};

registerPhoneApp(App, () => remoteServices);
