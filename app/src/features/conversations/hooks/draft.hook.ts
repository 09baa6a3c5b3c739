import { LIMITS } from '@tafaddal/domain';
import { useMemo } from 'react';
import {
  findDraft,
  getDraft,
  updateDraft,
  useDraftStore,
  type Draft,
  type ReplyTarget,
} from '../services/drafts.store';
import { enqueueSend } from '../services/send-queue.store';

interface DraftState extends Draft {
  isEmpty: boolean;
  isTooLong: boolean;
}

interface DraftActions {
  setText(text: string): void;
  send(): void;
}

function getDraftState(draft: Draft): DraftState {
  const { length } = draft.text.trim();
  return { ...draft, isEmpty: length === 0 && draft.files.length === 0, isTooLong: length > LIMITS.messageTextLength };
}

function createDraftActions(target: ReplyTarget): DraftActions {
  return {
    setText: (text) => updateDraft(target, () => ({ text })),
    send() {
      const { isEmpty, isTooLong, ...draft } = getDraftState(getDraft(target));
      if (isEmpty || isTooLong) return;
      enqueueSend({ ...draft, ...target, text: draft.text.trim() });
      updateDraft(target, () => ({ text: '', files: [], quote: undefined }));
    },
  };
}

/** The conversation's draft, which survives navigation and restarts. Typing keeps the identity of its functions. */
export function useDraft(target: ReplyTarget): DraftState & DraftActions {
  const actions = useMemo(() => createDraftActions(target), [target]);
  return { ...getDraftState(findDraft(useDraftStore().drafts, target)), ...actions };
}
