import { calculateBalance, type Order } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useOrderMoneyFormatter } from '../hooks/order-labels.hook';

/** Renders nothing for a cancelled order, one without a recorded payment, or a shop that records none. */
export function OrderBalance({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const formatMoney = useOrderMoneyFormatter(order);
  const { hasPayments } = useProject();
  const balance = calculateBalance(order);
  if (!hasPayments || balance === null || order.status === 'cancelled') return null;

  function getLabel(amount: number): string {
    if (amount === 0) return t('payment.paid');
    if (amount === order.total) return t('payment.unpaid');
    return t(amount > 0 ? 'payment.remaining' : 'payment.refund', { amount: formatMoney(Math.abs(amount)) });
  }

  return (
    <Text variant="secondary" color={balance === 0 ? 'success' : 'textMuted'}>
      {getLabel(balance)}
    </Text>
  );
}
