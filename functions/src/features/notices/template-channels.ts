import { CHANNEL_CAPABILITIES, type Channel, type Conversation, type Customer, type Project } from '@tafaddal/domain';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';

export function readConnectedChannels(project: Stored<Project>): Promise<Stored<Channel>[]> {
  return readQuery(getCollection(project.ref, CHANNELS).where('connected', '==', true));
}

/** Those of `channels` on which a template can reach `customer`, starting with the one that they used last. */
export function selectTemplateChannels(
  channels: Stored<Channel>[],
  customer: Customer,
  conversations: Conversation[],
): Stored<Channel>[] {
  const getLastUseMs = ({ id }: Stored<Channel>): number =>
    Math.max(
      0,
      ...conversations.filter(({ channelId }) => channelId === id).map(({ lastMessageAt }) => +lastMessageAt),
    );
  return channels
    .filter(
      (channel) => CHANNEL_CAPABILITIES[channel.kind].hasTemplates && (customer.phone || getLastUseMs(channel) > 0),
    )
    .sort((first, second) => getLastUseMs(second) - getLastUseMs(first));
}
