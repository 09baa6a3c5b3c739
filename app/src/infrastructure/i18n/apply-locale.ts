import type { Locale } from '@tafaddal/domain';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { getLocaleDirection } from './direction';

/** Native views read the layout direction at start-up only, so a change reloads the app. */
export async function applyLocale(locale: Locale): Promise<void> {
  const isRtl = getLocaleDirection(locale) === 'rtl';
  if (I18nManager.isRTL === isRtl) return;
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  await reloadAppAsync(`Layout direction changed for locale=${locale}`);
}
