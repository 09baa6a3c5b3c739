import {
  hasAccess,
  hasFullInboxScope,
  includesChannels,
  PERMISSIONS,
  type Grant,
  type Permission,
  type Principal,
} from '@tafaddal/domain';

/** `allConversations` is lost when the inbox scope narrows to `assigned`. */
type Capability = Permission | 'allConversations';

export interface MemberAccess extends Pick<Grant, 'channelIds'> {
  capabilities: Capability[];
}

export function getCapabilities(member: Principal): Capability[] {
  const permissions = PERMISSIONS.filter((permission) => hasAccess(member, permission));
  return hasFullInboxScope(member) ? [...permissions, 'allConversations'] : permissions;
}

export function getLostCapabilities(previous: MemberAccess, current: MemberAccess): (Capability | 'channels')[] {
  const lost = previous.capabilities.filter((capability) => !current.capabilities.includes(capability));
  if (lost.includes('inbox')) return lost.filter((capability) => capability !== 'allConversations');
  const losesChannels =
    previous.capabilities.includes('inbox') && !includesChannels(current.channelIds, previous.channelIds);
  return losesChannels ? [...lost, 'channels'] : lost;
}
