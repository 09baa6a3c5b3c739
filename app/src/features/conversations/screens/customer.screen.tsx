import { canReadAllCustomers } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState, type QueryResult } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCustomerConversations, useCustomerDocument } from '@/features/customers/hooks/customer.hook';
import { getConversationCustomer, type CustomerSummary } from '@/features/customers/services/customer-summary';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { CustomerDetails } from '../components/customer-details';

function useCustomerSummary(customerId: string): QueryResult<CustomerSummary | null> {
  const customer = useCustomerDocument(customerId);
  const { data: conversations, ...query } = useCustomerConversations(customerId);
  const copy = conversations && (conversations.map(getConversationCustomer)[0] ?? null);
  return canReadAllCustomers(useMember())
    ? { ...customer, data: customer.data && { ...copy, ...customer.data } }
    : { ...query, data: copy };
}

export function CustomerScreen({ route, navigation }: StackScreenProps<'Customer'>): ReactNode {
  const { t } = useTranslation(['customers', 'navigation']);
  return (
    <Screen header={<ScreenHeader title={t('navigation:titles.Customer')} onBack={navigation.goBack} />}>
      <QueryState query={useCustomerSummary(route.params.customerId)}>
        {(summary) =>
          summary ? (
            <CustomerDetails key={summary.id} summary={summary} />
          ) : (
            <EmptyState
              icon="person-outline"
              tone="neutral"
              title={t('unavailable.title')}
              message={t('unavailable.message')}
              action={{ label: t('navigation:titles.Customers'), onPress: () => navigation.popTo('Customers') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
