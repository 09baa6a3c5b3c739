import type { Conversation } from '../conversations/conversation';
import type { Member, Permission } from './member';

/** An array is satisfied by any one of its permissions. */
export type ProjectAccess = 'member' | 'owner' | Permission | readonly Permission[];

export type Principal = Pick<Member, 'userId' | 'role' | 'status' | 'permissions' | 'inboxScope'>;

export function hasAccess(member: Principal, access: ProjectAccess): boolean {
  if (member.status !== 'active') return false;
  if (member.role === 'owner' || access === 'member') return true;
  if (access === 'owner') return false;
  return [access].flat().some((permission) => member.permissions.includes(permission));
}

export function canReadAllConversations(member: Principal): boolean {
  return hasAccess(member, 'owner') || (hasAccess(member, 'inbox') && member.inboxScope === 'all');
}

export function canReadConversation(
  member: Principal,
  conversation: Pick<Conversation, 'status' | 'assigneeId'>,
): boolean {
  if (canReadAllConversations(member)) return true;
  return hasAccess(member, 'inbox') && (conversation.status === 'waiting' || conversation.assigneeId === member.userId);
}

export function canReadAllCustomers(member: Principal): boolean {
  return hasAccess(member, ['orders', 'appointments']) || canReadAllConversations(member);
}
