import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import autonomy from './en/autonomy.json';
import common from './en/common.json';
import errors from './en/errors.json';
import launch from './en/launch.json';
import notes from './en/notes.json';
import onboarding from './en/onboarding.json';
import push from './en/push.json';
import requests from './en/requests.json';
import result from './en/result.json';
import schedules from './en/schedules.json';
import session from './en/session.json';
import sessionList from './en/sessionList.json';
import settings from './en/settings.json';
import terminal from './en/terminal.json';
import transcript from './en/transcript.json';
import usage from './en/usage.json';

const ENGLISH_RESOURCES = {
  autonomy,
  common,
  errors,
  launch,
  notes,
  onboarding,
  push,
  requests,
  result,
  schedules,
  session,
  sessionList,
  settings,
  terminal,
  transcript,
  usage,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

/** Import this instead of `i18next`, so that the instance is initialized in code that runs without the UI. */
export const i18n = i18next;

// Hermes has no Intl.PluralRules. Without it i18next selects `_one` for a count of 1 and `_other` for the
// rest, which is right for English. A language with other plural forms needs a polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: ENGLISH_RESOURCES },
  defaultNS: 'common',
  initAsync: false,
  // Native text is never parsed as HTML.
  interpolation: { escapeValue: false },
});
