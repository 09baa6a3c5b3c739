import './intl-polyfills';
import type { Locale } from '@tafaddal/domain';
import { createInstance, type Resource } from 'i18next';

export const DEFAULT_LOCALE: Locale = 'ar';

export const i18n = createInstance();

/** The app's entry passes `resources`, because the features that define them are in a higher layer. */
export function initializeI18n(resources: Resource): void {
  void i18n.init({
    resources,
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    defaultNS: 'common',
    initAsync: false,
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
}
