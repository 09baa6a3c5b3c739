import { canReadConversation, hasFullInboxScope, isIdleInWaiting, type Conversation } from '@tafaddal/domain';
import type { Query } from 'firebase-admin/firestore';
import { readCustomerConversations } from '@server/features/customers/require-customer';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { limitToChannelScope, limitToInboxScope } from '@server/shared/inbox-scope';
import type { AssistantRequest } from '../assistant-request';
import type { StaffIntent } from '../intent/staff-intent';
import { isInPeriod, type RecordFilter } from './record-filter';
import { scanRecords, type ScanResult } from './scan-records';

function hasStatus(conversation: Conversation, status: StaffIntent['conversationStatus']): boolean {
  if (status === 'unread') return conversation.unreadCount > 0;
  if (status === 'open') return conversation.status !== 'closed';
  if (status === 'waiting' && isIdleInWaiting(conversation)) return false;
  return status === null || conversation.status === status;
}

function createQuery(
  { project, caller, intent: { conversationStatus: status } }: AssistantRequest,
  { staffId, period }: RecordFilter,
): Query<Conversation, Conversation> {
  const conversations = getCollection(project.ref, CONVERSATIONS);
  if (status === 'waiting') {
    return limitToChannelScope(conversations, caller).where('status', '==', 'waiting').orderBy('waitingSince');
  }

  let query = conversations.orderBy('lastMessageAt', 'desc');
  if (period) query = query.where('lastMessageAt', '>=', period.start).where('lastMessageAt', '<', period.end);
  if (!hasFullInboxScope(caller)) return limitToInboxScope(query, caller);
  query = limitToChannelScope(query, caller);
  if (staffId) return query.where('assigneeId', '==', staffId);
  if (status === 'open') return query.where('status', 'in', ['bot', 'waiting', 'assigned']);
  return status && status !== 'unread' ? query.where('status', '==', status) : query;
}

/** Within the caller's inbox scope: the longest wait first for `waiting`, otherwise the most recent first. */
export async function findConversations(
  request: AssistantRequest,
  filter: RecordFilter,
): Promise<ScanResult<Stored<Conversation>>> {
  const { conversationStatus, channelKind, only } = request.intent;
  const isMatch = (conversation: Conversation): boolean =>
    canReadConversation(request.caller, conversation) &&
    hasStatus(conversation, conversationStatus) &&
    (!channelKind || conversation.channelKind === channelKind) &&
    (!filter.staffId || conversation.assigneeId === filter.staffId) &&
    isInPeriod(conversation.lastMessageAt, filter.period);

  if (filter.customer) {
    return {
      records: (await readCustomerConversations(request, [filter.customer.id])).filter(isMatch),
      isPartial: false,
    };
  }
  const result = await scanRecords(createQuery(request, filter), isMatch);
  if (only === 'latest') result.records.sort((first, second) => +second.lastMessageAt - +first.lastMessageAt);
  return result;
}
