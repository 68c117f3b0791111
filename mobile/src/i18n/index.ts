// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import auth from './it/auth.json';
import blocks from './it/blocks.json';
import calls from './it/calls.json';
import common from './it/common.json';
import contacts from './it/contacts.json';
import detail from './it/detail.json';
import errors from './it/errors.json';
import greetings from './it/greetings.json';
import groups from './it/groups.json';
import messages from './it/messages.json';
import notifications from './it/notifications.json';
import paywall from './it/paywall.json';
import screening from './it/screening.json';
import settings from './it/settings.json';
import setup from './it/setup.json';
import ui from './it/ui.json';

const namespaces = {
  auth,
  blocks,
  calls,
  common,
  contacts,
  detail,
  errors,
  greetings,
  groups,
  messages,
  notifications,
  paywall,
  screening,
  settings,
  setup,
  ui,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

i18next.use(initReactI18next).init({
  lng: 'it',
  resources: { it: namespaces },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

// `{{value, noBreak}}` keeps a short value on one line.
i18next.services.formatter?.add('noBreak', (value: string) => value.replace(/ /g, '\u00a0'));

export const i18n = i18next;
