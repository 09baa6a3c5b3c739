import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components/ui/screen-header';

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  return <ScreenHeader title={t('titles.Conversation')} />;
}
