import { canReadAllConversations, CHANNEL_KINDS, type Channel } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useAssignableStaff } from '@/features/conversations/hooks/assignable-staff.hook';
import type { InboxFilter } from '@/features/conversations/services/conversations.service';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';

/** With more channels and colleagues than this, wrapped chips would leave too little height for the list. */
const MAX_WRAPPED_FILTER_COUNT = 9;

interface InboxFiltersProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilters({ filter, onChange }: InboxFiltersProps): ReactNode {
  const { t } = useTranslation(['conversations', 'common']);
  const member = useMember();
  const { data: channels = [] } = useChannels();
  const staff = useAssignableStaff();
  const sortedChannels = CHANNEL_KINDS.flatMap((kind) => channels.filter((channel) => channel.kind === kind));
  const colleagues = canReadAllConversations(member) ? staff.filter(({ id }) => id !== member.id) : [];
  const shouldWrap = useIsWideLayout() && channels.length + colleagues.length <= MAX_WRAPPED_FILTER_COUNT;

  function getChipProps(target: InboxFilter): { isSelected: boolean; onPress: () => void } {
    const isSelected = filter?.id === target?.id;
    return { isSelected, onPress: () => onChange(isSelected ? null : target) };
  }

  function getChannelLabel({ kind, name }: Channel): string {
    return channels.filter((channel) => channel.kind === kind).length > 1 ? name : t(`common:channelKinds.${kind}`);
  }

  return (
    <ChipRow wrap={shouldWrap} label={t('inbox.filters')}>
      <Chip label={t('inbox.allFilter')} {...getChipProps(null)} />
      <Chip label={t('inbox.ownFilter')} {...getChipProps({ field: 'assigneeId', id: member.id })} />
      {sortedChannels.map((channel) => (
        <Chip
          key={channel.id}
          label={getChannelLabel(channel)}
          channelKind={channel.kind}
          {...getChipProps({ field: 'channelId', id: channel.id })}
        />
      ))}
      {colleagues.map(({ id, displayName }) => (
        <Chip key={id} label={displayName} {...getChipProps({ field: 'assigneeId', id })} />
      ))}
    </ChipRow>
  );
}
