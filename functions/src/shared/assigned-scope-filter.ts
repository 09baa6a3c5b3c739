import { Filter } from 'firebase-admin/firestore';

/** Matches the conversations that `canReadConversation` allows to a member with the `assigned` inbox scope. */
export function createAssignedScopeFilter(userId: string): Filter {
  return Filter.or(Filter.where('assigneeId', '==', userId), Filter.where('status', '==', 'waiting'));
}
