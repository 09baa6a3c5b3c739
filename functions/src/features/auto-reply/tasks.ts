import { defineTask } from '@server/infrastructure/tasks/task';

export const GENERATE_ASSISTANT_REPLY = defineTask<{
  conversationId: string;
  channelId: string;
  inboundSequence: number;
  /** The conversation's last message. Absent under schemaVersion 1. */
  messageId?: string;
}>('generateAssistantReply');
