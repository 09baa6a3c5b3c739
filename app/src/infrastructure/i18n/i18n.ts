import './intl-polyfills';
import { applyProjectWording, type Locale, type ProjectType } from '@tafaddal/domain';
import { createInstance, type Resource } from 'i18next';

export const DEFAULT_LOCALE: Locale = 'ar';

export const i18n = createInstance();

let sourceResources: Resource = {};

/** The app's entry passes `resources`, because the features that define them are in a higher layer. */
export function initializeI18n(resources: Resource): void {
  sourceResources = resources;
  void i18n.init({
    // `addResourceBundle` writes into the object of each language.
    resources: Object.fromEntries(Object.entries(resources).map(([locale, namespaces]) => [locale, { ...namespaces }])),
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    defaultNS: 'common',
    initAsync: false,
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
}

export function loadProjectWording(projectType: ProjectType): void {
  for (const [locale, namespaces] of Object.entries(applyProjectWording(sourceResources, projectType))) {
    for (const [namespace, texts] of Object.entries(namespaces)) i18n.addResourceBundle(locale, namespace, texts);
  }
}
