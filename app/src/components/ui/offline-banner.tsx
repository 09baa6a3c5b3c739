import { use, type ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { ServerReachabilityContext } from '@/infrastructure/network/server-reachability';
import { Notice } from './notice';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isServerReachable = use(ServerReachabilityContext);
  if (useIsOnline() && isServerReachable) return null;
  return <Notice variant="banner" tone="warning" icon="cloud-offline-outline" message={t('states.offlineBanner')} />;
}
