import type { Locale } from '@tafaddal/domain';
import { useEffect, useEffectEvent } from 'react';
import { setLocale, useLocaleStore } from '@/infrastructure/i18n/locale.store';
import { useUpdateProfile } from '@/infrastructure/session/account.hook';
import { useCurrentUser } from '@/infrastructure/session/session.hook';

/** A device without a selected language adopts the account's. A selection is saved to the account, for e-mails. */
export function useLocaleSync(): void {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const selectedLocale = useLocaleStore((state) => state.selectedLocale);

  // Does not react to `user.locale`, which two devices with different languages would overwrite in a loop.
  const syncLocale = useEffectEvent((locale: Locale | null) => {
    if (!locale) void setLocale(user.locale);
    else if (locale !== user.locale) updateProfile.mutate({ locale });
  });
  useEffect(() => syncLocale(selectedLocale), [selectedLocale]);
}
