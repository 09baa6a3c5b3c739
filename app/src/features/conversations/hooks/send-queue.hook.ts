import { canAccessChannel, hasAccess, type OperationError } from '@tafaddal/domain';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast.store';
import { useFirebase } from '@/infrastructure/dependencies';
import { i18n } from '@/infrastructure/i18n/i18n';
import { useMemberships } from '@/infrastructure/session/session.hook';
import { removeDrafts, type DraftTarget } from '../services/drafts.store';
import { getSendFailureText } from '../services/failed-sends';
import { removeSends, startSendQueue } from '../services/send-queue';
import { useSendQueueStore } from '../services/send-queue.store';
import { submitSend } from '../services/submit-send';

function reportFailure(error: OperationError): void {
  const reason = getSendFailureText(error.reason);
  showToast({ tone: 'danger', message: i18n.t('conversations:sendFailed', { reason }) });
}

/** Runs the send queue for all of the user's projects, and deletes the sends and drafts of the channels that they lost. */
export function useSendQueue(): void {
  const firebase = useFirebase();
  const memberships = useMemberships();

  useEffect(() => {
    const isForbidden = ({ projectId, channelId }: DraftTarget): boolean =>
      !memberships.some(
        (member) =>
          member.projectId === projectId &&
          (channelId ? canAccessChannel(member, channelId) : hasAccess(member, 'inbox')),
      );
    removeSends(useSendQueueStore, isForbidden);
    removeDrafts(isForbidden);
  }, [memberships]);

  useEffect(
    () =>
      startSendQueue({
        store: useSendQueueStore,
        connectivity: onlineManager,
        submit: (send) => submitSend(firebase, send),
        onFailure: reportFailure,
      }),
    [firebase],
  );
}
