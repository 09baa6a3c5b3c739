import { getGrant, type InvitationSummary, type Member } from '@tafaddal/domain';
import { CHANNELS, MEMBERS, STAFF } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollectionGroup, getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { readInvitationOffer } from './invitations';

const MAX_INVITATION_COUNT = 50;

async function readInvitationSummary(invitation: Stored<Member>): Promise<InvitationSummary | null> {
  const offer = await readInvitationOffer(invitation);
  if (!offer || !invitation.expiresAt) return null;
  const { project, inviter } = offer;
  const [inviterStaff, channels] = await Promise.all([
    readDocument(getDocumentRef(project.ref, STAFF, inviter.id)),
    readDocuments((invitation.channelIds ?? []).map((channelId) => getDocumentRef(project.ref, CHANNELS, channelId))),
  ]);
  return {
    ...getGrant(invitation),
    projectId: project.id,
    projectName: project.name,
    projectType: project.type,
    projectTimezone: project.timezone,
    inviterName: inviterStaff?.displayName || inviter.invitedEmail,
    channels: channels.flatMap((channel) =>
      channel ? { id: channel.id, kind: channel.kind, name: channel.name } : [],
    ),
    expiresAt: invitation.expiresAt.toISOString(),
  };
}

export const listInvitations = defineProcedure('listInvitations', async ({ db, user, now }) => {
  const invitations = await readQuery(
    getCollectionGroup(db, MEMBERS)
      .where('invitedEmail', '==', user.email)
      .where('expiresAt', '>', now)
      .orderBy('expiresAt', 'desc')
      .limit(MAX_INVITATION_COUNT),
  );
  const summaries = await Promise.all(invitations.map(readInvitationSummary));
  return { invitations: summaries.filter((summary) => summary !== null) };
});
