import { getChannelStatus, type Channel, type ChannelStatus, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { Tone } from '@/theme/theme';
import { AssistantSwitch } from './assistant-switch';
import { ChannelTile } from './channel-tile';

const STATUS_BADGES: Record<ChannelStatus, { icon: IconName; tone: Tone }> = {
  connected: { icon: 'checkmark', tone: 'success' },
  awaiting_event: { icon: 'time-outline', tone: 'primary' },
  payment_missing: { icon: 'card-outline', tone: 'warning' },
  disconnected: { icon: 'unlink-outline', tone: 'neutral' },
  token_expired: { icon: 'alert-circle-outline', tone: 'danger' },
  access_revoked: { icon: 'alert-circle-outline', tone: 'danger' },
  number_not_registered: { icon: 'alert-circle-outline', tone: 'danger' },
  account_restricted: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function ChannelCard({ channel, onPress }: { channel: WithId<Channel>; onPress: () => void }): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  const status = getChannelStatus(channel);
  const kindName = t(`common:channelKinds.${channel.kind}`);
  return (
    <Column role="group" aria-label={`${kindName}: ${channel.name}`}>
      <RowGroup>
        <ListRow title={channel.name} leading={<ChannelTile kind={channel.kind} />} hasChevron onPress={onPress}>
          <Row gap="sm" wrap>
            {channel.name !== kindName && (
              <Text variant="secondary" color="textMuted">
                {kindName}
              </Text>
            )}
            <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />
          </Row>
        </ListRow>
        {channel.connected && <AssistantSwitch channel={channel} isInset />}
      </RowGroup>
    </Column>
  );
}
