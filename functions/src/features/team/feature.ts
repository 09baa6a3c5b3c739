import type { Feature } from '@server/infrastructure/feature';
import { acceptInvitation } from './accept-invitation';
import { copyDisplayName } from './copy-display-name';
import { declineInvitation } from './decline-invitation';
import { getMemberImpact } from './get-member-impact';
import { inviteMember } from './invite-member';
import { leaveProject } from './leave-project';
import { listInvitations } from './list-invitations';
import { mailNewOwner } from './ownership-mail';
import { releaseConversations } from './release-conversations';
import { removeMember } from './remove-member';
import { requestOwnershipCode } from './request-ownership-code';
import { revokeInvitation } from './revoke-invitation';
import { transferOwnership } from './transfer-ownership';
import { updateMember } from './update-member';

export const teamFeature: Feature = {
  operations: [
    inviteMember,
    revokeInvitation,
    listInvitations,
    acceptInvitation,
    declineInvitation,
    updateMember,
    removeMember,
    getMemberImpact,
    requestOwnershipCode,
    transferOwnership,
    leaveProject,
  ],
  tasks: [releaseConversations, mailNewOwner],
  updateTriggers: [copyDisplayName],
};
