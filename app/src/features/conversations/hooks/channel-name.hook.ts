import type { Channel, WithId } from '@tafaddal/domain';
import { useChannels } from '@/infrastructure/session/directory.hook';

/** The channel's name, if its kind alone does not identify it among `channels`. */
export function findDistinguishingName(channels: WithId<Channel>[], channelId: string): string | undefined {
  const channel = channels.find(({ id }) => id === channelId);
  return channels.some(({ id, kind }) => id !== channelId && kind === channel?.kind) ? channel?.name : undefined;
}

export function useDistinguishingChannelName(channelId: string): string | undefined {
  return findDistinguishingName(useChannels().data ?? [], channelId);
}
