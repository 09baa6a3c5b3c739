import type { ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { Notice } from './notice';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice variant="banner" tone="warning" icon="cloud-offline-outline" message={t('states.offlineBanner')} />;
}
