import type { ChatMessage } from './chat-message';

export function answerCustomer(_messages: ChatMessage[]): object {
  return { decision: 'handover', reply: '', sourceIds: [] };
}
