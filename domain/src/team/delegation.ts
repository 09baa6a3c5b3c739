import type { Grant } from './member';
import { getChannelScope, hasAccess, hasFullInboxScope, includesChannels, type Principal } from './permissions';

function canGrantInbox(grantor: Principal, { inboxScope, channelIds }: Grant): boolean {
  return (
    (inboxScope === 'assigned' || hasFullInboxScope(grantor)) && includesChannels(getChannelScope(grantor), channelIds)
  );
}

/** A `team` holder grants only the permissions, scope and channels that they hold, and never `team`. */
export function canGrant(grantor: Principal, grant: Grant): boolean {
  if (hasAccess(grantor, 'owner')) return true;
  return (
    hasAccess(grantor, 'team') &&
    grant.permissions.every((permission) => permission !== 'team' && hasAccess(grantor, permission)) &&
    (!grant.permissions.includes('inbox') || canGrantInbox(grantor, grant))
  );
}

/** `grant` with a scope and channels that `grantor` can give. */
export function restrictInboxGrant(grantor: Principal, grant: Grant): Grant {
  if (!grant.permissions.includes('inbox')) return grant;
  const channelScope = getChannelScope(grantor);
  return {
    permissions: grant.permissions,
    inboxScope: hasFullInboxScope(grantor) ? grant.inboxScope : 'assigned',
    channelIds: includesChannels(channelScope, grant.channelIds) ? (grant.channelIds ?? null) : channelScope,
  };
}

export function canManageMember(manager: Principal, target: Principal): boolean {
  return target.role !== 'owner' && target.userId !== manager.userId && canGrant(manager, target);
}
