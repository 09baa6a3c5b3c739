import { CHANNEL_KINDS, type ChannelKind } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ChannelTile } from './channel-tile';

interface AddChannelSectionProps {
  isFirstChannel: boolean;
  onSelect: (kind: ChannelKind) => void;
}

export function AddChannelSection({ isFirstChannel, onSelect }: AddChannelSectionProps): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  return (
    <Section
      title={t(isFirstChannel ? 'add.firstTitle' : 'add.title')}
      description={isFirstChannel ? t('add.firstDescription') : undefined}
    >
      <RowGroup>
        {CHANNEL_KINDS.map((kind) => (
          <ListRow
            key={kind}
            label={t('add.connect', { kind: t(`common:channelKinds.${kind}`) })}
            title={t(`common:channelKinds.${kind}`)}
            subtitle={t(`add.${kind}`)}
            leading={<ChannelTile kind={kind} />}
            trailing={<Icon name="add-circle-outline" size={24} color="primary" />}
            onPress={() => onSelect(kind)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
