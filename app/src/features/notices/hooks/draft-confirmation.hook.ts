import { isNoticeWindowOpen, type Conversation } from '@tafaddal/domain';
import { useState } from 'react';
import { showToast } from '@/components/ui/toast.store';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { openRecordNotice } from '../services/record-notice.store';
import { useNoticeOffer } from './notice-offer.hook';
import { useSendNotice } from './send-notice.hook';

/** What a record's form needs to save a draft and send its confirmation. */
export interface DraftConfirmation {
  draftId: string;
  /** False if the message may take another route than this conversation. The member then chooses after saving. */
  canSend: boolean;
  willSend: boolean;
  setWillSend: (willSend: boolean) => void;
  submitLabel: string | undefined;
  /** Never rejects, because the record is saved whatever becomes of the message. */
  onSaved: (recordId: string) => Promise<void>;
}

export function useDraftConfirmation(
  conversation: Conversation,
  draftId: string,
  lastSeenSequence: number,
): DraftConfirmation {
  const { t } = useTranslation('notices');
  const title = t(`saved.${useProject().type}`);
  const sendNotice = useSendNotice();
  const createOffer = useNoticeOffer();
  const channel = useChannels().data?.find(({ id }) => id === conversation.channelId);
  const canSend = useClockValue((now) => isNoticeWindowOpen(conversation, now)) && channel?.connected !== false;
  const [isSelected, setWillSend] = useState(true);
  const willSend = canSend && isSelected;

  async function onSaved(recordId: string): Promise<void> {
    if (!isSelected) return showToast({ title, message: t('notSent'), followUp: createOffer(recordId) });
    const unsentReason = canSend ? await sendNotice({ recordId, lastSeenSequence }, title) : t('notSent');
    if (unsentReason) openRecordNotice({ recordId, unsentReason });
  }

  return {
    draftId,
    canSend,
    willSend,
    setWillSend,
    onSaved,
    submitLabel: willSend ? t('confirmation.submit') : undefined,
  };
}
