import type { Conversation } from '../conversations/conversation';
import type { Grant, Member, Permission } from './member';

/** An array is satisfied by any one of its permissions. */
export type ProjectAccess = 'member' | 'owner' | Permission | readonly Permission[];

export type Principal = Pick<Member, 'userId' | 'role' | 'status' | keyof Grant>;

export function hasAccess(member: Principal, access: ProjectAccess): boolean {
  if (member.status !== 'active') return false;
  if (member.role === 'owner' || access === 'member') return true;
  if (access === 'owner') return false;
  return [access].flat().some((permission) => member.permissions.includes(permission));
}

/** The channels to which `member` is limited, or null for all. */
export function getChannelScope(member: Principal): string[] | null {
  return member.role === 'owner' ? null : (member.channelIds ?? null);
}

/** Null or undefined stands for all channels. */
export function includesChannels(channelIds: Grant['channelIds'], subset: Grant['channelIds']): boolean {
  return !channelIds || (subset?.every((channelId) => channelIds.includes(channelId)) ?? false);
}

/** Whether `member` can be assigned the conversations of `channelId`. */
export function canAccessChannel(member: Principal, channelId: string): boolean {
  return hasAccess(member, 'inbox') && includesChannels(getChannelScope(member), [channelId]);
}

/** Whether `member` reads the conversations of their channels whatever the status and assignee. */
export function hasFullInboxScope(member: Principal): boolean {
  return hasAccess(member, 'owner') || (hasAccess(member, 'inbox') && member.inboxScope === 'all');
}

export function canReadAllConversations(member: Principal): boolean {
  return hasFullInboxScope(member) && getChannelScope(member) === null;
}

export function canReadConversation(
  member: Principal,
  { channelId, status, assigneeId }: Pick<Conversation, 'channelId' | 'status' | 'assigneeId'>,
): boolean {
  if (!canAccessChannel(member, channelId)) return false;
  return hasFullInboxScope(member) || status === 'waiting' || assigneeId === member.userId;
}

export function canReadAllCustomers(member: Principal): boolean {
  return hasAccess(member, ['orders', 'appointments']) || canReadAllConversations(member);
}

/** A member who is deleting their account cannot open the inbox until they cancel. */
export function isAssignable(member: Principal & Pick<Member, 'deletionScheduledAt'>): boolean {
  return hasAccess(member, 'inbox') && !member.deletionScheduledAt;
}
