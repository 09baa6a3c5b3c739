import { useEffect, type ReactNode } from 'react';
import { WaitAlerts } from '@/features/alerts/components/wait-alerts';
import { usePushNotifications } from '@/features/alerts/hooks/push-notifications.hook';
import { useSendQueue } from '@/features/conversations/hooks/send-queue.hook';
import { deleteAllLocalFiles } from '@/features/conversations/services/local-files';
import { useCurrentUser } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';

/** The work that continues on every screen of a signed-in user. */
export function BackgroundServices(): ReactNode {
  const { notificationSettings } = useCurrentUser();
  const canOpenWaiting = useCanOpenRoute('Waiting');
  useSendQueue();
  usePushNotifications();
  useEffect(() => deleteAllLocalFiles, []);
  return canOpenWaiting && notificationSettings.waitAlerts && <WaitAlerts />;
}
