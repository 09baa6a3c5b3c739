import { getChannelProblem } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { StorageNotice } from '@/features/attachments/components/storage-notice';
import { ConsentNotice } from '@/features/consent/components/consent-notice';
import { useInboxChannels } from '@/infrastructure/session/directory.hook';
import { ChannelNotice } from '../channel-notice';
import { RefusedSendNotice } from '../refused-send-notice';

export function InboxNotices(): ReactNode {
  const { data: channels = [] } = useInboxChannels();
  const failingChannels = channels.filter(
    (channel) => !channel.hidden && channel.lastError && getChannelProblem(channel) !== 'disconnected',
  );
  return (
    <>
      <RefusedSendNotice />
      {failingChannels.map((channel) => (
        <ChannelNotice key={channel.id} channel={channel} />
      ))}
      <StorageNotice />
      <ConsentNotice />
    </>
  );
}
