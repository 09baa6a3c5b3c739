import { canAccessChannel, hasAccess, type OperationError } from '@tafaddal/domain';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast.store';
import { callOperation } from '@/infrastructure/api/operation-client';
import { useFirebase } from '@/infrastructure/dependencies';
import type { FirebaseClient } from '@/infrastructure/firebase/firebase-client';
import { i18n } from '@/infrastructure/i18n/i18n';
import { useMemberships } from '@/infrastructure/session/session.hook';
import { uploadPhoto } from '../services/attachments';
import { removeDrafts, type DraftTarget } from '../services/drafts.store';
import { getSendFailureText } from '../services/failed-sends';
import { removeSends, startSendQueue, type QueuedSend } from '../services/send-queue';
import { useSendQueueStore } from '../services/send-queue.store';

async function submitSend(firebase: FirebaseClient, send: QueuedSend): Promise<unknown> {
  const { projectId, conversationId, messageId, text, template, photos, lastSeenSequence } = send;
  await Promise.all(photos.map((photo) => uploadPhoto(firebase, send, photo)));
  const attachmentIds = photos.map((photo) => photo.attachmentId);
  const input = { projectId, conversationId, messageId, text, template, attachmentIds, lastSeenSequence };
  return callOperation(firebase, 'sendMessage', { ...input, skipIfStored: true });
}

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
