import { isolateText } from '@tafaddal/domain';
import type { ButtonAction } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { CustomerSummary } from '../services/customer-summary';
import { useCustomerTitle } from './customer-labels.hook';
import { useSearchInvalidation } from './customer-search.hook';

/** Blocks `customer` after a confirmation, or unblocks them. */
export function useBlockingAction(customer: CustomerSummary): ButtonAction {
  const { t } = useTranslation('customers', { keyPrefix: 'blocking' });
  const name = isolateText(useCustomerTitle(customer));
  const { mutate, isPending } = useOperation('setCustomerBlocked', {
    onSuccess: (_, { blocked }) => showToast({ message: t(blocked ? 'blocked' : 'unblocked') }),
    onError: showErrorToast,
    onSettled: useSearchInvalidation(),
  });

  async function toggleBlocked(): Promise<void> {
    const confirmation = { title: t('title', { name }), message: t('effect'), confirmLabel: t('confirm') };
    if (customer.blocked || (await requestConfirmation({ ...confirmation, isDestructive: true }))) {
      mutate({ customerId: customer.id, blocked: !customer.blocked });
    }
  }

  return { label: t(customer.blocked ? 'unblock' : 'block'), isLoading: isPending, onPress: toggleBlocked };
}
