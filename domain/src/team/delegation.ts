import type { Grant } from './member';
import { canReadAllConversations, hasAccess, type Principal } from './permissions';

/** A `team` holder grants only the permissions and the scope that they hold, and never `team`. */
export function canGrant(grantor: Principal, grant: Grant): boolean {
  if (hasAccess(grantor, 'owner')) return true;
  const grantsWholeInbox = grant.permissions.includes('inbox') && grant.inboxScope === 'all';
  return (
    hasAccess(grantor, 'team') &&
    grant.permissions.every((permission) => permission !== 'team' && hasAccess(grantor, permission)) &&
    (!grantsWholeInbox || canReadAllConversations(grantor))
  );
}

export function canManageMember(manager: Principal, target: Principal): boolean {
  return target.role !== 'owner' && target.userId !== manager.userId && canGrant(manager, target);
}
