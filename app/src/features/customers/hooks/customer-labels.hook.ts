import type { ChannelKind } from '@tafaddal/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateLtr } from '../../../infrastructure/i18n/direction';

interface CustomerIdentity {
  name: string | null;
  phone: string | null;
  channelKind?: ChannelKind;
}

export const phoneNumberParserQuery = queryOptions({
  queryKey: ['phoneNumberParser'],
  queryFn: async () => (await import('libphonenumber-js/min')).parsePhoneNumberFromString,
  staleTime: Infinity,
});

/** Groups the digits of an E.164 `phone`. The numbering plans load on first use; until then it is ungrouped. */
export function usePhoneLabel(phone: string | null): string | null {
  const { data: parsePhoneNumber } = useQuery({ ...phoneNumberParserQuery, subscribed: phone !== null });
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
