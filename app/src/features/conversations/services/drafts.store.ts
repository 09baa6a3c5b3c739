import type { ChannelKind } from '@tafaddal/domain';
import { createJSONStorage } from 'zustand/middleware';
import { createUserStore, userStorage } from '@/infrastructure/storage/user-storage';
import { reviveStoredMessage } from './revive-stored-message';
import type { OutgoingMessage } from './send-queue';

/** The fields that a draft takes from its conversation when it is sent. */
type SendContext = Pick<OutgoingMessage, 'customerName' | 'lastSeenSequence'>;
export type Draft = Omit<OutgoingMessage, 'template' | keyof SendContext>;
export type DraftTarget = Pick<Draft, 'projectId' | 'conversationId' | 'channelId' | 'isNote'>;
export type ReplyTarget = DraftTarget & SendContext & { channelKind: ChannelKind };

export const useDraftStore = createUserStore<{ drafts: Draft[] }>(
  'drafts',
  { drafts: [] },
  createJSONStorage(() => userStorage, { reviver: reviveStoredMessage }),
);

/** A note has a draft of its own, so that its text can never be sent as a reply. */
export function findDraft(drafts: Draft[], { projectId, conversationId, channelId, isNote }: DraftTarget): Draft {
  const draft = drafts.find(
    (entry) => entry.projectId === projectId && entry.conversationId === conversationId && entry.isNote === isNote,
  );
  return draft ?? { projectId, conversationId, channelId, isNote, text: '', files: [] };
}

export function getDraft(target: DraftTarget): Draft {
  return findDraft(useDraftStore.getState().drafts, target);
}

/** A draft that becomes empty is deleted. */
export function updateDraft(target: DraftTarget, getChanges: (draft: Draft) => Partial<Draft>): void {
  useDraftStore.setState(({ drafts }) => {
    const previous = findDraft(drafts, target);
    const next = { ...previous, ...getChanges(previous) };
    const otherDrafts = drafts.filter((draft) => draft !== previous);
    const isEmpty = !next.text && next.files.length === 0 && !next.quote;
    return { drafts: isEmpty ? otherDrafts : [...otherDrafts, next] };
  });
}

export function removeDrafts(predicate: (draft: Draft) => boolean): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => !predicate(draft)) }));
}
