import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useBlockingAction } from '../hooks/customer-blocking.hook';
import type { CustomerSummary } from '../services/customer-summary';

export function BlockedNotice({ customer }: { customer: CustomerSummary }): ReactNode {
  const { t } = useTranslation('customers', { keyPrefix: 'blocking' });
  return <Notice variant="banner" icon="ban-outline" message={t('notice')} action={useBlockingAction(customer)} />;
}
