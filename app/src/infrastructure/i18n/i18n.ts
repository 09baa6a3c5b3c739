import './intl-polyfills';
import { applyProjectWording, type Locale, type ProjectType } from '@tafaddal/domain';
import { createInstance, type Resource, type ResourceLanguage } from 'i18next';

export const DEFAULT_LOCALE: Locale = 'ar';

export const i18n = createInstance();

type LanguageLoaders = Partial<Record<Locale, () => Promise<ResourceLanguage>>>;

let sourceResources: Resource = {};
let languageLoaders: LanguageLoaders = {};
let wordingProjectType: ProjectType = 'shop';

/** The app's entry passes the texts, because the features that define them are in a higher layer. */
export function initializeI18n(resources: Resource, loaders: LanguageLoaders = {}): void {
  sourceResources = resources;
  languageLoaders = loaders;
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
  wordingProjectType = projectType;
  for (const [locale, namespaces] of Object.entries(applyProjectWording(sourceResources, projectType))) {
    for (const [namespace, texts] of Object.entries(namespaces)) i18n.addResourceBundle(locale, namespace, texts);
  }
}

/** Rejects if the language's chunk cannot be downloaded. */
export async function loadLanguage(locale: Locale): Promise<void> {
  const namespaces = sourceResources[locale] ? undefined : await languageLoaders[locale]?.();
  if (!namespaces) return;
  sourceResources = { ...sourceResources, [locale]: namespaces };
  loadProjectWording(wordingProjectType);
}
