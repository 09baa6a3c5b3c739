import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { endMembership } from './membership';

export const leaveProject = defineMutation('leaveProject', (context) =>
  endMembership(context, context.caller, context.caller.userId),
);
