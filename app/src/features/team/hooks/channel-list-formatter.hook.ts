import { isolateText, type Grant } from '@tafaddal/domain';
import { useChannelLabel } from '@/infrastructure/i18n/channel-label.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';

/** Returns a function that names the channels of a grant in the current project. */
export function useChannelListFormatter(): (grant: Grant) => string {
  const { t } = useTranslation('team');
  const { formatList } = useFormatters();
  const { data: channels = [] } = useChannels();
  const getChannelLabel = useChannelLabel(channels);
  return ({ channelIds }) => {
    if (!channelIds) return t('channels.all');
    const grantedChannels = channels.filter(({ id }) => channelIds.includes(id));
    return formatList(grantedChannels.map((channel) => isolateText(getChannelLabel(channel))));
  };
}
