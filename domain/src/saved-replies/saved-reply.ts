import type { Attachment } from '../conversations/message';
import type { Revisioned } from '../operations/revision';

export interface SavedReply extends Revisioned {
  /** Without the leading `/`. */
  shortcut: string;
  /** `normalizeText(shortcut)`, which is unique in a project. */
  shortcutKey: string;
  /** May contain the variable `{name}` or `{الاسم}`. */
  text: string;
  attachment: Attachment | null;
}

/** Takes the position of a conversation's id in the URL and the record of a saved reply's file. */
export const SAVED_REPLY_SCOPE = 'savedReplies';
