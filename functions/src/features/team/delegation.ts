import {
  canGrant,
  canManageMember,
  OperationError,
  type Grant,
  type Member,
  type Principal,
  type WithId,
} from '@tafaddal/domain';

export function assertCanGrant(caller: Principal, grant: Grant): void {
  if (!canGrant(caller, grant)) {
    throw new OperationError(
      'grant_not_allowed',
      `userId=${caller.userId} cannot grant permissions=[${grant.permissions}] with inboxScope=${grant.inboxScope} and channelIds=${grant.channelIds}`,
    );
  }
}

export function assertIsNotOwner(member: WithId<Member>): void {
  if (member.role === 'owner') throw new OperationError('owner_protected', `memberId=${member.id} is the owner`);
}

export function assertCanManageMember(caller: Principal, member: WithId<Member>): void {
  if (!canManageMember(caller, member)) {
    throw new OperationError('member_not_manageable', `userId=${caller.userId} cannot manage memberId=${member.id}`);
  }
}
