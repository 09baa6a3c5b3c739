import { LIMITS, type Channel } from '@tafaddal/domain';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

export function readAssistantChannels({ project, transaction }: ProjectTransaction): Promise<Stored<Channel>[]> {
  const channels = getCollection(project.ref, CHANNELS).where('assistantEnabled', '==', true);
  return readQuery(channels.limit(LIMITS.channelCount), transaction);
}

/** Reads and then writes, so it must precede the transaction's other writes. */
export async function disableChannelAssistants(context: ProjectTransaction): Promise<void> {
  const channels = await readAssistantChannels(context);
  for (const channel of channels) {
    context.transaction.update(channel.ref, reviseFields(channel, { assistantEnabled: false }));
  }
}
