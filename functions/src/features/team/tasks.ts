import { defineTask } from '@server/infrastructure/tasks/task';

export const RELEASE_CONVERSATIONS = defineTask<{ userId: string }>('releaseConversations');
