import type { Channel } from '@tafaddal/domain';
import { createSessionToken } from '@tafaddal/functions/src/features/auth/sessions';
import { CHANNELS, PROJECTS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { readQuery } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getCollection, getCollectionGroup } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { requireUser } from '@tafaddal/functions/src/infrastructure/operations/authorize';
import type { StackClient } from '../stack-client';

export interface ChannelSummary extends Pick<Channel, 'projectId' | 'kind' | 'externalId'> {
  channelId: string;
  projectName: string;
  ownerId: string;
}

export async function listChannels({ db }: StackClient): Promise<ChannelSummary[]> {
  const [projects, channels] = await Promise.all([
    readQuery(getCollection(db, PROJECTS).orderBy('createdAt')),
    readQuery(getCollectionGroup(db, CHANNELS).where('connected', '==', true).orderBy('createdAt')),
  ]);
  return projects.flatMap(({ id: projectId, name: projectName, ownerId }) =>
    channels
      .filter((channel) => channel.projectId === projectId)
      .map(({ id, kind, externalId }) => ({ channelId: id, kind, externalId, projectId, projectName, ownerId })),
  );
}

export async function getChatUrl(
  stack: StackClient,
  { projectId, channelId, ownerId }: ChannelSummary,
): Promise<string | undefined> {
  const owner = await requireUser(stack.db, ownerId);
  const { idToken } = await stack.signInWithCustomToken(await createSessionToken(stack.auth, owner));
  return (await stack.callOperation('getChannelSetup', { projectId, channelId }, idToken)).chatUrl;
}
