import { assertRevision } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { endMembership, requireActiveMember } from './membership';

export const removeMember = defineMutation('removeMember', async (context) => {
  const member = await requireActiveMember(context, context.input.memberId);
  assertRevision(member, context.input.expectedRevision);
  await endMembership(context, member, context.caller.userId);
});
