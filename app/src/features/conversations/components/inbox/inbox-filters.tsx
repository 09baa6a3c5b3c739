import { CHANNEL_KINDS, hasFullInboxScope } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAssignableStaff } from '@/features/conversations/hooks/assignable-staff.hook';
import { INBOX_VIEWS, type InboxFilter } from '@/features/conversations/services/conversations.service';
import { getGivenName } from '@/features/conversations/services/given-name';
import { findDistinguishingName } from '@/infrastructure/i18n/channel-label.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useInboxChannels } from '@/infrastructure/session/directory.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { FilterChips } from './filter-chips';

interface InboxFiltersProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

/** A view, combined with either one channel or one employee. */
export function InboxFilters({ filter, onChange }: InboxFiltersProps): ReactNode {
  const { t } = useTranslation(['conversations', 'common']);
  const member = useMember();
  const { data: loadedChannels } = useInboxChannels();
  const staff = useAssignableStaff();
  // Without a channel there is no conversation to filter.
  if (loadedChannels?.length === 0) return null;

  const channels = loadedChannels ?? [];
  const { view } = filter;
  const isOwnFilter = filter.assigneeId === member.id;

  const listedChannels = channels.filter(({ id, hidden }) => !hidden || id === filter.channelId);
  const sortedChannels = CHANNEL_KINDS.flatMap((kind) => listedChannels.filter((channel) => channel.kind === kind));
  const channelOptions = sortedChannels.map(({ id, kind }) => {
    const name = findDistinguishingName(channels, id);
    return { value: id, label: name ?? t(`common:channelKinds.${kind}`), shortLabel: name ?? '', channelKind: kind };
  });
  const colleagues = hasFullInboxScope(member) ? staff.filter(({ id }) => id !== member.id) : [];
  const colleagueOptions = colleagues.map(({ id, displayName }) => {
    const givenName = getGivenName(displayName);
    const isAmbiguous = colleagues.some((other) => other.id !== id && getGivenName(other.displayName) === givenName);
    return { value: id, label: displayName, shortLabel: isAmbiguous ? displayName : givenName };
  });

  return (
    <>
      <SegmentedControl
        label={t('inbox.viewsLabel')}
        options={INBOX_VIEWS.map((value) => ({ value, label: t(`inbox.views.${value}`) }))}
        value={view}
        onChange={(value) => onChange({ ...filter, view: value })}
      />
      <ChipRow wrap label={t('inbox.filters')}>
        <FilterChips
          title={t('inbox.chooseChannel')}
          options={channelOptions}
          value={filter.channelId}
          onChange={(channelId) => onChange({ view, channelId })}
        />
        <Chip
          label={t('inbox.ownFilter')}
          isSelected={isOwnFilter}
          onPress={() => onChange({ view, assigneeId: isOwnFilter ? undefined : member.id })}
        />
        <FilterChips
          title={t('inbox.chooseEmployee')}
          options={colleagueOptions}
          value={filter.assigneeId}
          onChange={(assigneeId) => onChange({ view, assigneeId })}
        />
      </ChipRow>
    </>
  );
}
