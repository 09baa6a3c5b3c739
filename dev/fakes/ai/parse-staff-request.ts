import type { ChatMessage } from './chat-message';

export function parseStaffRequest(_messages: ChatMessage[]): object {
  return { intent: 'unknown' };
}
