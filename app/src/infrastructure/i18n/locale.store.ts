import AsyncStorage from '@react-native-async-storage/async-storage';
import { LOCALES, type Locale } from '@tafaddal/domain';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { showErrorToast } from '@/components/ui/toast.store';
import { toOperationError } from '../api/operation-error';
import { applyLocale } from './apply-locale';
import { getLocaleDirection, type Direction } from './direction';
import { DEFAULT_LOCALE, i18n, loadLanguage } from './i18n';

const STORAGE_KEY = 'preferences.locale';

/** Each language's name in that language. */
export const LOCALE_NAMES: Record<Locale, string> = { ar: 'العربية', en: 'English' };

/** `selectedLocale` is null until a language has been selected on this device. */
export const useLocaleStore = create<{ selectedLocale: Locale | null }>(() => ({
  selectedLocale: null,
}));

async function activateLocale(selectedLocale: Locale | null): Promise<void> {
  const locale = selectedLocale ?? DEFAULT_LOCALE;
  await loadLanguage(locale);
  await applyLocale(locale);
  await i18n.changeLanguage(locale);
  useLocaleStore.setState({ selectedLocale });
}

/** If it rejects, the default language stays active. */
export async function restoreLocale(): Promise<void> {
  const storedLocale = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  await activateLocale(LOCALES.find((locale) => locale === storedLocale) ?? null);
}

/** On a phone a change of direction reloads the app, so the selection is stored first. */
export async function setLocale(locale: Locale): Promise<void> {
  try {
    await loadLanguage(locale);
    await AsyncStorage.setItem(STORAGE_KEY, locale);
    await activateLocale(locale);
  } catch (error) {
    showErrorToast(toOperationError(error));
  }
}

/** Nearly every component reads the language, and a context costs less than a subscription to the store. */
export const LocaleContext = createContext(DEFAULT_LOCALE);

export function useLocale(): Locale {
  return use(LocaleContext);
}

export function useDirection(): Direction {
  return getLocaleDirection(useLocale());
}
