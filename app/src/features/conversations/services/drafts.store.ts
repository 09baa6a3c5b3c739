import { createUserStore } from '@/infrastructure/storage/user-storage';
import type { OutgoingMessage } from './send-queue';

/** The fields that a draft takes from its conversation when it is sent. */
export type SendContext = Pick<OutgoingMessage, 'customerName' | 'lastSeenSequence'>;
export type Draft = Omit<OutgoingMessage, 'template' | keyof SendContext>;
export type DraftTarget = Pick<Draft, 'projectId' | 'conversationId' | 'channelId'>;

export const useDraftStore = createUserStore<{ drafts: Draft[] }>('drafts', { drafts: [] });

export function findDraft(drafts: Draft[], { projectId, conversationId, channelId }: DraftTarget): Draft {
  const draft = drafts.find((entry) => entry.projectId === projectId && entry.conversationId === conversationId);
  return draft ?? { projectId, conversationId, channelId, text: '', photos: [] };
}

/** A draft that becomes empty is deleted. */
export function updateDraft(target: DraftTarget, getChanges: (draft: Draft) => Partial<Draft>): void {
  useDraftStore.setState(({ drafts }) => {
    const previous = findDraft(drafts, target);
    const next = { ...previous, ...getChanges(previous) };
    const otherDrafts = drafts.filter((draft) => draft !== previous);
    return { drafts: next.text || next.photos.length > 0 ? [...otherDrafts, next] : otherDrafts };
  });
}

export function removeDrafts(predicate: (draft: Draft) => boolean): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => !predicate(draft)) }));
}
