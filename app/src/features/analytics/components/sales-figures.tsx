import { isolateText, LIMITS, type SalesReport } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextTable } from '@/components/ui/text-table';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { ChangeBadge } from './change-badge';
import { FigureCard } from './figure-card';

export function SalesFigures({ report: { currencies, bestSellers, isTruncated } }: { report: SalesReport }): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatMoney, formatNumber } = useFormatters();
  const { hasPayments } = useProject();
  return (
    <Column gap="sm">
      {currencies.map(({ currency, sales, unpaidAmount, unpaidOrderCount }) => (
        <Row key={currency} gap="sm" align="stretch" wrap>
          <FigureCard
            icon="cash-outline"
            tone="success"
            title={t('sales.title')}
            value={formatMoney(sales.current, currency)}
            badge={<ChangeBadge changePercent={sales.changePercent} isIncreaseGood />}
            captions={[t('previous', { value: formatMoney(sales.previous, currency) })]}
          />
          {hasPayments && (
            <FigureCard
              icon="wallet-outline"
              tone="warning"
              title={t('sales.unpaid')}
              value={formatMoney(unpaidAmount, currency)}
              captions={[t('sales.unpaidOrders', { value: formatNumber(unpaidOrderCount) })]}
            />
          )}
        </Row>
      ))}
      {bestSellers.length > 0 && (
        <TextTable
          label={t('sales.bestSellers')}
          header={[t('sales.bestSellers'), t('sales.orderCount'), t('sales.quantity')]}
          rows={bestSellers.map(({ name, unit, qty, orderCount }) => [
            isolateText(name),
            formatNumber(orderCount),
            `${formatNumber(qty)} ${isolateText(unit)}`,
          ])}
        />
      )}
      {isTruncated && (
        <Text variant="caption" color="textMuted">
          {t('sales.truncated', { limit: formatNumber(LIMITS.summarizedOrderCount) })}
        </Text>
      )}
    </Column>
  );
}
