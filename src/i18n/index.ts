import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import billing from './locales/en/billing.json';
import common from './locales/en/common.json';
import firstLaunch from './locales/en/first-launch.json';
import history from './locales/en/history.json';
import incidents from './locales/en/incidents.json';
import pin from './locales/en/pin.json';
import result from './locales/en/result.json';
import scan from './locales/en/scan.json';
import settings from './locales/en/settings.json';

const en = {
  translation: {
    billing,
    common,
    firstLaunch,
    history,
    incidents,
    pin,
    result,
    scan,
    settings,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  // React renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

// Screens display a calendar date in the same format as flag details.
export { formatCalendarDate } from '../screening';
