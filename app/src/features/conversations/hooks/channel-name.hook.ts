import { findDistinguishingName } from '@/infrastructure/i18n/channel-label.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';

export function useDistinguishingChannelName(channelId: string): string | undefined {
  return findDistinguishingName(useChannels().data ?? [], channelId);
}
