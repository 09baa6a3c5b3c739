import { isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCustomerTitle } from '../hooks/customer-labels.hook';
import { useCustomerSearch } from '../hooks/customer-search.hook';
import type { CustomerSummary } from '../services/customer-summary';

interface PhoneHolderNoticeProps {
  phone: string;
  /** Undefined for a new customer. */
  customerId: string | undefined;
  onAccept: (holder: CustomerSummary) => void;
}

/** Offers the customer who already has `phone`, if the member may read them. */
export function PhoneHolderNotice({ phone, customerId, onAccept }: PhoneHolderNoticeProps): ReactNode {
  const { t } = useTranslation('customers', { keyPrefix: 'phoneHolder' });
  const holder = useCustomerSearch(phone).data?.find((match) => match.phone && match.id !== customerId);
  const name = isolateText(useCustomerTitle(holder ?? { name: null, phone: null }));
  if (!holder) return null;
  return (
    <Notice
      tone="primary"
      icon="people-outline"
      message={t('question', { name })}
      action={{ label: t(customerId ? 'merge' : 'choose'), onPress: () => onAccept(holder) }}
    />
  );
}
