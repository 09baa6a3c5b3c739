import { getRevision, type Order, type WithId } from '@tafaddal/domain';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** `markPaid` records the whole total as paid, and reports the result in a toast that offers Undo. */
export function useOrderPayment(order: WithId<Order>): { markPaid: () => Promise<void>; isPending: boolean } {
  const { t } = useTranslation('orders');
  const { mutateAsync, isPending } = useOperation('saveOrder');
  const { id: orderId, number, customerId, items, notes, status } = order;
  const revision = getRevision(order);
  const savePaidAmount = (paidAmount: Order['paidAmount'], expectedRevision: number): Promise<unknown> =>
    mutateAsync({ orderId, customerId, items, notes, status, paidAmount, expectedRevision });

  async function markPaid(): Promise<void> {
    try {
      await savePaidAmount(order.total, revision);
      showToast({
        message: t('statusChanged', { number, status: t('payment.paid') }),
        action: {
          label: t('undo'),
          onPress: () => savePaidAmount(order.paidAmount, revision + 1).catch(showErrorToast),
        },
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { markPaid, isPending };
}
