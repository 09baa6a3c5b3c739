import {
  canAccessChannel,
  canReadConversation,
  isNoticeWindowOpen,
  hasProvider,
  isReplyWindowOpen,
  type Conversation,
  type CustomerLink,
  type NoticeKind,
  type NoticeObstacle,
  type NoticeRoute,
  type WithId,
} from '@tafaddal/domain';
import { isTemplateApproved, logTemplateError } from '@server/features/channels/notice-templates';
import { getCustomerConversationsQuery } from '@server/features/customers/customer-conversations';
import { requireCustomer } from '@server/features/customers/require-customer';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { readQuery } from '@server/infrastructure/firestore/read';
import type { MemberRead } from '@server/infrastructure/operations/context';
import { readConnectedChannels, selectTemplateChannels } from './template-channels';

function selectTextRoute(conversations: WithId<Conversation>[], preferredId: string | null): NoticeRoute | undefined {
  const conversation = conversations.find(({ id }) => id === preferredId) ?? conversations[0];
  return conversation && { type: 'text', channelId: conversation.channelId, conversationId: conversation.id };
}

/** Prefers the record's own conversation, then any other recent one, then a template, then an inactive web chat. */
export async function findNoticeRoute(
  context: MemberRead & Dependencies & { now: Date },
  { customerId, conversationId }: CustomerLink,
  noticeKind: NoticeKind,
): Promise<NoticeRoute> {
  const { project, caller, now } = context;
  const [customer, channels, conversations] = await Promise.all([
    requireCustomer(context, customerId),
    readConnectedChannels(project),
    readQuery(getCustomerConversationsQuery(project.ref, [customerId])),
  ]);
  if (customer.blocked) return { type: 'none', obstacle: 'customer_blocked' };

  // Nothing verifies who a web visitor is, so they are told of no record that may have come from another channel.
  const hasOneHistory = conversations.length === 1 && !customer.mergedIds;
  const openConversations = conversations
    .filter(({ id, channelKind }) => hasProvider(channelKind) || id === conversationId || hasOneHistory)
    .filter((candidate) => isReplyWindowOpen(candidate, now) && channels.some(({ id }) => id === candidate.channelId))
    .sort((first, second) => Number(second.lastCustomerMessageAt) - Number(first.lastCustomerMessageAt));
  const writableConversations = openConversations.filter((candidate) => canReadConversation(caller, candidate));
  const recentConversations = writableConversations.filter((candidate) => isNoticeWindowOpen(candidate, now));
  const recentRoute = selectTextRoute(recentConversations, conversationId);
  if (recentRoute) return recentRoute;

  let obstacle: NoticeObstacle = openConversations.length > 0 ? 'no_access' : 'no_channel';
  for (const channel of selectTemplateChannels(channels, customer, conversations)) {
    const canWrite =
      canAccessChannel(caller, channel.id) &&
      conversations.every((candidate) => candidate.channelId !== channel.id || canReadConversation(caller, candidate));
    if (canWrite && (await isTemplateApproved(context, channel, noticeKind).catch(logTemplateError))) {
      return { type: 'template', channelId: channel.id };
    }
    obstacle = canWrite ? 'template_not_approved' : 'no_access';
  }
  return selectTextRoute(writableConversations, conversationId) ?? { type: 'none', obstacle };
}
