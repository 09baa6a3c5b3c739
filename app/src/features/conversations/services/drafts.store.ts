import { createUserStore } from '../../../infrastructure/storage/user-storage';
import type { OutgoingMessage } from './send-queue';

type Draft = Omit<OutgoingMessage, 'template'>;
type DraftTarget = Pick<Draft, 'projectId' | 'conversationId'>;

const draftStore = createUserStore<{ drafts: Draft[] }>('drafts', { drafts: [] });

function hasSameTarget(first: DraftTarget, second: DraftTarget): boolean {
  return first.projectId === second.projectId && first.conversationId === second.conversationId;
}

export function getDraft(target: DraftTarget): Draft {
  return draftStore.getState().drafts.find((draft) => hasSameTarget(draft, target)) ?? { ...target, text: '', photos: [] };
}

/** Saving an empty draft deletes it. */
export function saveDraft(draft: Draft): void {
  const otherDrafts = draftStore.getState().drafts.filter((other) => !hasSameTarget(other, draft));
  draftStore.setState({ drafts: draft.text || draft.photos.length > 0 ? [...otherDrafts, draft] : otherDrafts });
}

export function removeDrafts(predicate: (draft: Draft) => boolean): void {
  draftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => !predicate(draft)) }));
}
