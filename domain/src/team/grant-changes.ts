import type { Grant, InboxScope, Permission } from './member';
import { includesChannels } from './permissions';

export interface GrantChanges {
  added: Permission[];
  removed: Permission[];
  /** The scope that now applies, or null if it is unchanged or `inbox` is not held. */
  inboxScope: InboxScope | null;
  /** Without `inbox`, a grant covers no channel. */
  addsChannels: boolean;
  removesChannels: boolean;
}

function getEffectiveScope(grant: Grant | null): InboxScope | null {
  return grant?.permissions.includes('inbox') ? grant.inboxScope : null;
}

function getEffectiveChannelIds(grant: Grant | null): Grant['channelIds'] {
  return grant?.permissions.includes('inbox') ? grant.channelIds : [];
}

export function getGrantChanges(before: Grant | null, after: Grant): GrantChanges {
  const previousPermissions = before?.permissions ?? [];
  return {
    added: after.permissions.filter((permission) => !previousPermissions.includes(permission)),
    removed: previousPermissions.filter((permission) => !after.permissions.includes(permission)),
    inboxScope: getEffectiveScope(before) === getEffectiveScope(after) ? null : getEffectiveScope(after),
    addsChannels: !includesChannels(getEffectiveChannelIds(before), getEffectiveChannelIds(after)),
    removesChannels: !includesChannels(getEffectiveChannelIds(after), getEffectiveChannelIds(before)),
  };
}
