import { canReadAllConversations, hasAccess, PERMISSIONS, type Permission, type Principal } from '@tafaddal/domain';

/** `allConversations` is lost when the inbox scope narrows to `assigned`. */
export type Capability = Permission | 'allConversations';

export function getCapabilities(member: Principal): Capability[] {
  const permissions = PERMISSIONS.filter((permission) => hasAccess(member, permission));
  return canReadAllConversations(member) ? [...permissions, 'allConversations'] : permissions;
}

export function getLostCapabilities(previous: Capability[], current: Capability[]): Capability[] {
  const lost = previous.filter((capability) => !current.includes(capability));
  return lost.includes('inbox') ? lost.filter((capability) => capability !== 'allConversations') : lost;
}
