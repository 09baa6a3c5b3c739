import { OPERATIONS } from '@tafaddal/domain/schemas';
import { canStaffReply } from '@server/shared/can-staff-reply';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';
import { findConversations } from '../lookup/find-conversations';
import { identifyCustomer } from '../lookup/find-customer';
import { getConversationVersion } from './record-version';
import { selectTarget } from './select-target';
import { getActionCustomer, type ActionDraft } from './stored-action';

export async function draftMessage(request: AssistantRequest): Promise<ActionDraft> {
  const { intent, texts, now } = request;
  const conversation = await selectTarget(request, 'conversation', async (filter) =>
    findConversations(request, { ...filter, customer: filter.customer ?? (await identifyCustomer(request)) }),
  );
  const { id, channelKind } = conversation;
  const cards = [{ kind: 'conversation' as const, id }];
  if (!(await canStaffReply(conversation, now))) throw new UnresolvedRequestError(texts.replyWindowClosed, { cards });
  const text = OPERATIONS.sendMessage.input.shape.text.safeParse(intent.messageText).data;
  if (!text) throw new UnresolvedRequestError(texts.askMessageText, { cards, followUp: 'detail' });
  return {
    kind: 'send_message',
    payload: { ...getActionCustomer(conversation), recordId: id, channelKind, text },
    recordVersion: getConversationVersion(conversation),
  };
}
