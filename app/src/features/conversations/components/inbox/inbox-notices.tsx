import type { ReactNode } from 'react';
import { useChannels } from '../../../../infrastructure/session/directory.hook';
import { ConsentNotice } from '../../../consent/components/consent-notice';
import { ChannelNotice } from '../channel-notice';

export function InboxNotices(): ReactNode {
  const { data: channels = [] } = useChannels();
  const failingChannels = channels.filter((channel) => channel.connected && channel.lastError);
  return (
    <>
      {failingChannels.map((channel) => (
        <ChannelNotice key={channel.id} channel={channel} />
      ))}
      <ConsentNotice />
    </>
  );
}
