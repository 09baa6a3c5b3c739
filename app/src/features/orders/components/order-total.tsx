import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/stack';
import { Text } from '../../../components/ui/text';
import { useProjectFormatters } from '../../../infrastructure/session/project-formatters.hook';

export function OrderTotal({ total }: { total: number }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatMoney } = useProjectFormatters();
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Text variant="label">{t('total')}</Text>
      <Text variant="heading" testID="order-total">
        {formatMoney(total)}
      </Text>
    </Row>
  );
}
