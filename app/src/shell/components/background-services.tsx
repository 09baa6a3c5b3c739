import { isNotificationEnabled } from '@tafaddal/domain';
import { useEffect, type ReactNode } from 'react';
import { UnreadTitle } from '@/features/alerts/components/unread-title';
import { WaitAlerts } from '@/features/alerts/components/wait-alerts';
import { usePushRegistration } from '@/features/alerts/hooks/device-notifications.hook';
import { useIncomingNotifications } from '@/features/alerts/hooks/incoming-notifications.hook';
import { useDeviceRegistration } from '@/features/auth/hooks/device-registration.hook';
import { FailedSendWatchers } from '@/features/conversations/components/failed-send-watchers';
import { useErasureCleanup } from '@/features/conversations/hooks/erasure-cleanup.hook';
import { useSendQueue } from '@/features/conversations/hooks/send-queue.hook';
import { deleteAllLocalFiles } from '@/features/conversations/services/local-files';
import { useCurrentUser, useOptionalProject } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';
import { createLazyComponent } from '@/navigation/lazy-component';

// Their listeners start once the deferred chunk has loaded, and so after the first screen.
const QuickReplyCache = createLazyComponent('QuickReplyCache', () => null, { startsImport: () => false });
const RecordCache = createLazyComponent('RecordCache', () => null, { startsImport: () => false });

/** The work that continues on every screen of a signed-in user. */
export function BackgroundServices(): ReactNode {
  const { notificationSettings } = useCurrentUser();
  const canOpenWaiting = useCanOpenRoute('Waiting');
  const hasProject = Boolean(useOptionalProject());
  useSendQueue();
  useErasureCleanup();
  useDeviceRegistration();
  usePushRegistration();
  useIncomingNotifications();
  useEffect(() => deleteAllLocalFiles, []);
  return (
    <>
      {hasProject && <RecordCache />}
      {canOpenWaiting && (
        <>
          <UnreadTitle />
          <FailedSendWatchers />
          <QuickReplyCache />
          {isNotificationEnabled(notificationSettings, 'waitAlerts') && <WaitAlerts />}
        </>
      )}
    </>
  );
}
