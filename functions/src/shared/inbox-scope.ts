import { getChannelScope, hasFullInboxScope, type Conversation, type Principal } from '@tafaddal/domain';
import { Filter, type Query } from 'firebase-admin/firestore';

export function limitToChannelScope<Data extends { channelId: string }>(
  query: Query<Data, Data>,
  member: Principal,
): Query<Data, Data> {
  const channelIds = getChannelScope(member);
  return channelIds ? query.where('channelId', 'in', channelIds) : query;
}

/** Limits `query` to the conversations that `canReadConversation` allows to `member`, who must hold `inbox`. */
export function limitToInboxScope(
  query: Query<Conversation, Conversation>,
  member: Principal,
): Query<Conversation, Conversation> {
  const channelQuery = limitToChannelScope(query, member);
  if (hasFullInboxScope(member)) return channelQuery;
  return channelQuery.where(
    Filter.or(Filter.where('assigneeId', '==', member.userId), Filter.where('status', '==', 'waiting')),
  );
}
