import { hasProvider, LIMITS } from '@tafaddal/domain';
import { APPOINTMENTS, CHANNELS, MEMBERS } from '@server/infrastructure/firestore/collections';
import { countDocuments, readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { assertCanManageMember } from './delegation';
import { requireActiveMember } from './membership';
import { getAssignedConversationsQuery } from './release-conversations';

export const getMemberImpact = defineProcedure('getMemberImpact', async (context) => {
  const { input, project, caller, now } = context;
  const { memberId, channelIds } = input;
  if (memberId !== caller.userId) assertCanManageMember(caller, await requireActiveMember(context, memberId));

  const futureAppointments = getCollection(project.ref, APPOINTMENTS)
    .where('staffId', '==', memberId)
    .where('status', '==', 'booked')
    .where('start', '>', now);
  const connectedChannels = getCollection(project.ref, CHANNELS)
    .where('connectedBy', '==', memberId)
    .where('connected', '==', true)
    .limit(LIMITS.channelCount);
  const invitedEmployees = getCollection(project.ref, MEMBERS)
    .where('invitedBy', '==', memberId)
    .where('status', '==', 'active')
    .where('role', '==', 'employee')
    .limit(project.limits.members);
  const assignedConversations = getAssignedConversationsQuery(project.ref, memberId);
  const [assignedCount, retainedCount, appointmentCount, channels, invitees] = await Promise.all([
    countDocuments(assignedConversations),
    channelIds ? countDocuments(assignedConversations.where('channelId', 'in', channelIds)) : 0,
    countDocuments(futureAppointments),
    readQuery(connectedChannels),
    memberId === caller.userId ? [] : readQuery(invitedEmployees),
  ]);
  // Only a provider's channel has secrets.
  const channelNames = channels.filter(({ kind }) => hasProvider(kind)).map(({ name }) => name);
  return {
    conversationCount: assignedCount - retainedCount,
    appointmentCount,
    channelNames,
    inviteeEmails: invitees.map(({ invitedEmail }) => invitedEmail),
  };
});
