import { useEffect, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useProject } from '@/infrastructure/session/session.hook';
import { useIsOutOfScope } from '../hooks/conversation.hook';
import { updateSend, type QueuedSend } from '../services/send-queue';
import { useSendQueueStore } from '../services/send-queue.store';

function FailedSendWatcher({ messageId, conversationId }: QueuedSend): null {
  const isOutOfScope = useIsOutOfScope(conversationId);
  useEffect(() => {
    if (isOutOfScope) updateSend(useSendQueueStore, messageId, { failureReason: 'permission_denied' });
  }, [isOutOfScope, messageId]);
  return null;
}

/** Moves a failed send to `RefusedSendNotice` when the member can no longer open its conversation. */
export function FailedSendWatchers(): ReactNode {
  const projectId = useProject().id;
  const isWatched = (send: QueuedSend): boolean =>
    send.projectId === projectId && send.state === 'failed' && send.failureReason !== 'permission_denied';
  const sends = useSendQueueStore(useShallow((state) => state.sends.filter(isWatched)));
  return sends.map((send) => <FailedSendWatcher key={send.messageId} {...send} />);
}
