import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../../navigation/components/tab-header';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  return <TabHeader title={t('titles.Conversations')} />;
}
