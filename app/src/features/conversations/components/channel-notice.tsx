import { useNavigation } from '@react-navigation/native';
import { getChannelProblem, isolateText, needsReconnection, type Channel, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';

/** Says why replies cannot be delivered on a disconnected or failing `channel`. */
export function ChannelNotice({ channel }: { channel: WithId<Channel> }): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'channelNotice' });
  const navigation = useNavigation();
  const canReconnect = useCanOpenRoute('Channels');
  const cause = getChannelProblem(channel) ?? 'disconnected';
  const message = t(cause, { name: isolateText(channel.name) });
  const action = {
    label: t(needsReconnection(cause) ? 'reconnect' : 'details'),
    onPress: () => navigation.navigate('Channels', { channelId: channel.id }),
  };
  return (
    <Notice
      variant="banner"
      tone="danger"
      message={canReconnect ? message : `${message} ${t('tellOwner')}`}
      action={canReconnect ? action : undefined}
    />
  );
}
