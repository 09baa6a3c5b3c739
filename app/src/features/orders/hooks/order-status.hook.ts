import { getRevision, type Order, type OrderStatus, type WithId } from '@tafaddal/domain';
import { useCallback } from 'react';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useNoticeOffer } from '@/features/notices/hooks/notice-offer.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

interface OrderStatusChange {
  /** Asks before cancelling, and reports the result in a toast that offers Undo and the customer's message. */
  changeStatus: (order: WithId<Order>, status: OrderStatus) => Promise<void>;
  pendingOrderId: string | null;
}

export function useOrderStatusChange(): OrderStatusChange {
  const { t } = useTranslation('orders');
  const { mutateAsync, isPending, variables } = useOperation('setOrderStatus');
  const createOffer = useNoticeOffer();

  const changeStatus = useCallback<OrderStatusChange['changeStatus']>(
    async (order, status) => {
      const { id: orderId, number, status: previousStatus } = order;
      const revision = getRevision(order);
      if (status === previousStatus) return;
      if (status === 'cancelled') {
        const isConfirmed = await requestConfirmation({
          title: t('cancel.title', { number }),
          message: t('cancel.message'),
          confirmLabel: t('statusActions.cancelled'),
          cancelLabel: t('cancel.keep'),
          isDestructive: true,
        });
        if (!isConfirmed) return;
      }
      try {
        await mutateAsync({ orderId, status, expectedRevision: revision });
        showToast({
          message: t('statusChanged', { number, status: t(`statuses.${status}`) }),
          followUp: status === 'ready' || status === 'cancelled' ? createOffer(orderId) : null,
          action: {
            label: t('undo'),
            onPress: () =>
              mutateAsync({ orderId, status: previousStatus, expectedRevision: revision + 1 }).catch(showErrorToast),
          },
        });
      } catch (error) {
        showErrorToast(error);
      }
    },
    [createOffer, mutateAsync, t],
  );

  return { changeStatus, pendingOrderId: isPending ? variables.orderId : null };
}
