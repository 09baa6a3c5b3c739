import type { Conversation, WithId } from '@tafaddal/domain';
import { useState } from 'react';
import { findDraft, getDraft, useDraftStore } from '../services/drafts.store';

/** Whether the composer edits the note draft. It starts so if that draft has text, and a new quote ends it. */
export function useNoteMode({ id, projectId }: WithId<Conversation>): [boolean, (isNote: boolean) => void] {
  const target = { projectId, conversationId: id };
  const [isNote, setIsNote] = useState(() => getDraft({ ...target, isNote: true }).text !== '');
  const quote = useDraftStore(({ drafts }) => findDraft(drafts, target).quote);
  const [previousQuote, setPreviousQuote] = useState(quote);
  if (quote !== previousQuote) {
    setPreviousQuote(quote);
    if (quote) setIsNote(false);
  }
  return [isNote, setIsNote];
}
