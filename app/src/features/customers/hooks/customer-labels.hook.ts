import { isCustomerErased, type ChannelKind, type CustomerLink } from '@tafaddal/domain';
import type { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

interface CustomerIdentity {
  name: string | null;
  phone: string | null;
  channelKind?: ChannelKind;
}

const useParserStore = create<{ parsePhoneNumber?: typeof parsePhoneNumberFromString }>(() => ({}));

/** After a failure, as when offline, the next label that mounts tries again. */
export function loadPhoneNumberParser(): void {
  import('libphonenumber-js/min').then(
    (library) => useParserStore.setState({ parsePhoneNumber: library.parsePhoneNumberFromString }),
    () => undefined,
  );
}

/** Groups the digits of an E.164 `phone`. The numbering plans load on first use; until then it is ungrouped. */
export function usePhoneLabel(phone: string | null): string | null {
  const parsePhoneNumber = useParserStore((state) => (phone ? state.parsePhoneNumber : undefined));
  useEffect(() => {
    if (phone && !parsePhoneNumber) loadPhoneNumberParser();
  }, [phone, parsePhoneNumber]);
  return useMemo(
    () => (phone ? isolateLtr(parsePhoneNumber?.(phone)?.formatInternational() ?? phone) : null),
    [phone, parsePhoneNumber],
  );
}

/** The customer's name, else their phone number, else a description such as "Website visitor". */
export function useCustomerTitle({ name, phone, channelKind }: CustomerIdentity): string {
  const { t } = useTranslation('customers');
  const phoneLabel = usePhoneLabel(name ? null : phone);
  return name || phoneLabel || t(`unnamed.${channelKind ?? 'other'}`);
}

/** The title of the customer of an order or appointment. */
export function useLinkedCustomerTitle(link: Omit<CustomerLink, 'conversationId'> | null | undefined): string {
  const { t } = useTranslation('customers');
  const title = useCustomerTitle({ name: link?.customerName ?? null, phone: link?.customerPhone ?? null });
  return link && isCustomerErased(link) ? t('erasedCustomer') : title;
}
