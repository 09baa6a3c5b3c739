import type { FirebaseClient } from './infrastructure/firebase/firebase-client';
import { initializeI18n } from './infrastructure/i18n/i18n';
import { restoreLocale } from './infrastructure/i18n/locale.store';
import { observeDeviceState } from './infrastructure/network/device-state';
import { observeAuthState } from './infrastructure/session/auth-state.store';
import { ar } from './resources.ar';
import { readProjectLink } from './shell/launch-link.hook';
import { loadFonts } from './theme/fonts';

/** Starts the requests that the first screen waits for, and resolves when the app can render. Never rejects. */
export async function startApp({ auth, firestore }: FirebaseClient): Promise<void> {
  observeDeviceState();
  initializeI18n({ ar }, { en: async () => (await import('./resources.en')).en });
  const sessionRestore = observeAuthState(auth).then((hasCachedUser) => {
    // Otherwise cached rows paint first. A link's message is newer than the cache. A listener repeats a failed load.
    if (!hasCachedUser || readProjectLink()) firestore.connect().catch(() => undefined);
  });
  await Promise.allSettled([sessionRestore, restoreLocale(), loadFonts()]);
}
