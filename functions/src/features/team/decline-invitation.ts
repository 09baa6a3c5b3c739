import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { deleteInvitation, requireInvitationOffer } from './invitations';

export const declineInvitation = defineMutation('declineInvitation', async ({ input, user, transaction, now }) => {
  const { invitation, project } = await requireInvitationOffer(user, input.projectId, transaction);
  deleteInvitation({ transaction, project, now }, invitation, { type: 'invitation_declined', actorUserId: user.id });
});
