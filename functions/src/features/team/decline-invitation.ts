import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { deleteInvitation, requireInvitationOffer } from './invitations';

export const declineInvitation = defineMutation('declineInvitation', async ({ input, user, transaction, now }) => {
  const { invitation, project } = await requireInvitationOffer(user, input.projectId, transaction);
  // The invitee has not shared their name with this project.
  const actor = { name: '', email: user.email };
  await deleteInvitation({ transaction, project, now }, invitation, {
    type: 'invitation_declined',
    actorUserId: user.id,
    actor,
  });
});
