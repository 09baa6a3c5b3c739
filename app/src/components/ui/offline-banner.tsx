import type { ReactNode } from 'react';
import { useTranslation } from '../../infrastructure/i18n/use-translation.hook';
import { Notice } from './notice';
import { useIsOnline } from '../../infrastructure/network/online.hook';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice variant="banner" tone="warning" icon="cloud-offline-outline" message={t('states.offlineBanner')} />;
}
