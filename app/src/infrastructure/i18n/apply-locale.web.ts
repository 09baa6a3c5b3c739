import type { Locale } from '@tafaddal/domain';
import { getLocaleDirection } from './direction';

export async function applyLocale(locale: Locale): Promise<void> {
  document.documentElement.lang = locale;
  document.documentElement.dir = getLocaleDirection(locale);
}
