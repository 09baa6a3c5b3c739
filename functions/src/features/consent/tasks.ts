import { defineTask } from '@server/infrastructure/tasks/task';

/** Moves `bot` conversations whose assistant is no longer active to `waiting`. A null `channelId` means every channel. */
export const HAND_OVER_BOT_CONVERSATIONS = defineTask<{ channelId: string | null }>('handOverBotConversations');

/** A null `userId` means every member's actions. */
export const CANCEL_PROPOSED_ACTIONS = defineTask<{ userId: string | null }>('cancelProposedActions');
