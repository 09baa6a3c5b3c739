import type { ReactNode } from 'react';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';

export function OrderTotal({ total, currency }: { total: number; currency: string }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatMoney } = useProjectFormatters();
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Text variant="label">{t('total')}</Text>
      <Text variant="heading" testID="order-total">
        {formatMoney(total, currency)}
      </Text>
    </Row>
  );
}
