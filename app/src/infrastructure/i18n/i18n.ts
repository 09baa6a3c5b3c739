import './intl-polyfills';
import type { Locale } from '@tafaddal/domain';
import { createInstance } from 'i18next';
import { resources } from './resources';

export const DEFAULT_LOCALE: Locale = 'ar';

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  defaultNS: 'common',
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});
