import { getOrderCurrency, isolateText, type Order, type OrderItem } from '@tafaddal/domain';
import { joinInTextDirection } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';

const SUMMARY_ITEM_COUNT = 3;

export function formatQuantity({ qty, unit }: Pick<OrderItem, 'qty' | 'unit'>): string {
  return unit ? `${qty}\u00A0${isolateText(unit)}` : String(qty);
}

export function formatOrderItem({ qty, unit, name }: OrderItem): string {
  return unit ? isolateText(`${qty}\u00A0${unit}\u00A0${name}`) : `${qty}\u00A0×\u00A0${isolateText(name)}`;
}

/** Returns a function that formats an amount in the currency of `order`. */
export function useOrderMoneyFormatter(order: Pick<Order, 'currency'>): (amount: number) => string {
  const { formatMoney } = useProjectFormatters();
  const currency = getOrderCurrency(order, useProject());
  return (amount) => formatMoney(amount, currency);
}

export function useItemsSummary(items: OrderItem[]): string {
  const { t } = useTranslation('orders');
  const labels = items.slice(0, SUMMARY_ITEM_COUNT).map(formatOrderItem);
  const omittedCount = items.length - labels.length;
  const summary = joinInTextDirection(labels);
  return omittedCount > 0 ? `${summary} · ${t('moreItems', { count: omittedCount })}` : summary;
}

/** The items followed by the total. */
export function useOrderSummary(order: Pick<Order, 'items' | 'total' | 'currency'>): string {
  const formatMoney = useOrderMoneyFormatter(order);
  return `${useItemsSummary(order.items)} · ${formatMoney(order.total)}`;
}
