import { isolateText, type Order, type OrderItem } from '@tafaddal/domain';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';

const SUMMARY_ITEM_COUNT = 3;

export function useItemsSummary(items: OrderItem[]): string {
  const { t } = useTranslation('orders');
  const { formatList } = useProjectFormatters();
  const labels = items.slice(0, SUMMARY_ITEM_COUNT).map(({ qty, name }) => `${qty}\u00A0×\u00A0${isolateText(name)}`);
  const omittedCount = items.length - labels.length;
  return formatList(omittedCount > 0 ? [...labels, t('moreItems', { count: omittedCount })] : labels);
}

/** The items followed by the total. */
export function useOrderSummary({ items, total }: Pick<Order, 'items' | 'total'>): string {
  const { formatMoney } = useProjectFormatters();
  return `${useItemsSummary(items)} · ${formatMoney(total)}`;
}
