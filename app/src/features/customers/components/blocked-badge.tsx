import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function BlockedBadge(): ReactNode {
  const { t } = useTranslation('customers');
  return (
    <View>
      <Badge icon="ban" tone="danger" label={t('blocking.badge')} />
    </View>
  );
}
