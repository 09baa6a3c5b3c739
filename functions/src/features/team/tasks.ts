import { defineTask } from '@server/infrastructure/tasks/task';

export const RELEASE_CONVERSATIONS = defineTask<{ userId: string }>('releaseConversations');
export const MAIL_NEW_OWNER = defineTask<{ ownerId: string; formerOwnerId: string }>('mailNewOwner');
