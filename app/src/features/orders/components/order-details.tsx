import {
  calculateItemsTotal,
  findLinks,
  getOrderCurrency,
  getOrderNoticeKind,
  type Order,
  type WithId,
} from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { openLink } from '@/components/ui/open-link';
import { Paragraph } from '@/components/ui/paragraph';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { CustomerLinkCard } from '@/features/customers/components/customer-link-card';
import { TellCustomerButton } from '@/features/notices/components/tell-customer-button';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { formatQuantity, useOrderMoneyFormatter } from '../hooks/order-labels.hook';
import { useOrderPayment } from '../hooks/order-payment.hook';
import { useOrderStatusChange } from '../hooks/order-status.hook';
import { OrderBalance } from './order-balance';
import { OrderDue } from './order-due';
import { OrderStatusField } from './order-status-field';
import { OrderTotal } from './order-total';

function OrderAmounts({ order }: { order: WithId<Order> }): ReactNode {
  const { t } = useTranslation('orders');
  const direction = useDirection();
  const project = useProject();
  const currency = getOrderCurrency(order, project);
  const formatMoney = useOrderMoneyFormatter(order);
  const { markPaid, isPending } = useOrderPayment(order);
  return (
    <Card>
      {order.items.map((item, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Column flex>
            <Text>{item.name}</Text>
            <Text variant="secondary" color="textMuted" direction={direction}>
              {`${formatQuantity(item)} × ${formatMoney(item.unitPrice)}`}
            </Text>
          </Column>
          <Text>{formatMoney(calculateItemsTotal([item], currency))}</Text>
        </Row>
      ))}
      <Divider />
      <OrderTotal total={order.total} currency={currency} />
      {project.hasPayments && typeof order.paidAmount === 'number' && (
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="secondary" color="textMuted">
            {order.paidAmount > 0 && t('payment.received', { amount: formatMoney(order.paidAmount) })}
          </Text>
          <OrderBalance order={order} />
        </Row>
      )}
      {order.isUnpaid && order.status !== 'cancelled' && (
        <Button
          variant="secondary"
          icon="cash-outline"
          label={t('payment.markPaid')}
          isLoading={isPending}
          onPress={markPaid}
        />
      )}
    </Card>
  );
}

export function OrderDetails({ order }: { order: WithId<Order> }): ReactNode {
  const { t } = useTranslation('orders');
  const { changeStatus, pendingOrderId } = useOrderStatusChange();
  const { dueAt, fulfillment, address = '', notes } = order;
  const mapLink = findLinks(address).at(-1);
  return (
    <>
      <CustomerLinkCard link={order} />
      {dueAt || fulfillment || address ? (
        <Card variant="filled">
          <OrderDue order={order} />
          {address ? <Paragraph selectable text={address} /> : null}
          {mapLink && (
            <Button
              variant="secondary"
              size="compact"
              icon="location-outline"
              label={t('openMap')}
              onPress={() => openLink(mapLink.href)}
            />
          )}
        </Card>
      ) : null}
      <OrderStatusField value={order.status} onChange={(status) => !pendingOrderId && changeStatus(order, status)} />
      {getOrderNoticeKind(order.status) && <TellCustomerButton record={order} />}
      <Section title={t('items')}>
        <OrderAmounts order={order} />
      </Section>
      {notes ? (
        <Section title={t('notes')}>
          <Card variant="filled">
            <Paragraph selectable text={notes} />
          </Card>
        </Section>
      ) : null}
    </>
  );
}
