import type { Channel, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { AssistantSwitch } from './assistant-switch';
import { ChannelStatusBadge } from './channel-status-badge';
import { ChannelTile } from './channel-tile';

export function ChannelCard({ channel, onPress }: { channel: WithId<Channel>; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const kindName = t(`channelKinds.${channel.kind}`);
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
            <ChannelStatusBadge channel={channel} />
          </Row>
        </ListRow>
        {channel.connected && <AssistantSwitch channel={channel} isInset />}
      </RowGroup>
    </Column>
  );
}
