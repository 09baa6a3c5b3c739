import type { Conversation, WithId } from '@tafaddal/domain';
import { use, type ReactNode } from 'react';
import { SeenSequenceContext } from '@/features/conversations/hooks/seen-sequence.hook';
import { enqueueSend } from '@/features/conversations/services/send-queue.store';
import { getConversationCustomer } from '@/features/customers/services/customer-summary';
import { TemplatePicker } from './template-picker';

interface TemplateSheetProps {
  conversation: WithId<Conversation>;
  onClose: () => void;
}

/** Queues a template in an existing conversation. */
export function TemplateSheet({ conversation, onClose }: TemplateSheetProps): ReactNode {
  const { id: conversationId, projectId, channelId, customerName } = conversation;
  const target = { projectId, conversationId, channelId, customerName, lastSeenSequence: use(SeenSequenceContext) };
  return (
    <TemplatePicker
      customer={getConversationCustomer(conversation)}
      channelId={channelId}
      onSend={(content) => enqueueSend({ ...target, ...content, files: [] })}
      onClose={onClose}
    />
  );
}
