import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function NoAccessScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('noAccess.title')}
      message={t('noAccess.message')}
      action={{ label: t('goHome'), onPress: () => navigation.reset({ routes: [{ name: 'Tabs' }] }) }}
    />
  );
}
