import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="compass-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('goHome'), onPress: () => navigation.reset({ routes: [{ name: 'Tabs' }] }) }}
    />
  );
}
