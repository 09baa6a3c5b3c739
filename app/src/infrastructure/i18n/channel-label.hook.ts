import type { Channel, WithId } from '@tafaddal/domain';
import { useTranslation } from './translation.hook';

type NamedChannel = WithId<Pick<Channel, 'kind' | 'name'>>;

/** The channel's name, if its kind alone does not identify it among `channels`. */
export function findDistinguishingName(channels: NamedChannel[], channelId: string): string | undefined {
  const channel = channels.find(({ id }) => id === channelId);
  return channels.some(({ id, kind }) => id !== channelId && kind === channel?.kind) ? channel?.name : undefined;
}

export function useChannelLabel(channels: NamedChannel[]): (channel: NamedChannel) => string {
  const { t } = useTranslation();
  return ({ id, kind }) => findDistinguishingName(channels, id) ?? t(`channelKinds.${kind}`);
}
