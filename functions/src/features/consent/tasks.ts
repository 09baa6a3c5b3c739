import { defineTask } from '@server/infrastructure/tasks/task';

/**
 * Moves `bot` conversations whose assistant is no longer active to `waiting`: the unanswered ones of `channelId`, or all
 * of them if it is null, which means that consent was withdrawn.
 */
export const HAND_OVER_BOT_CONVERSATIONS = defineTask<{ channelId: string | null }>('handOverBotConversations');

/** A null `userId` means every member's actions. */
export const CANCEL_PROPOSED_ACTIONS = defineTask<{ userId: string | null }>('cancelProposedActions');

export const DELETE_RECORD_DRAFTS = defineTask<object>('deleteRecordDrafts');
