import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { AuditEventRow } from '../components/audit-event-row';
import { AuditFilters } from '../components/audit-filters';
import { useAuditEvents } from '../hooks/team.hook';
import type { AuditFilter } from '../services/team.service';

export function AuditLogScreen({ navigation }: StackScreenProps<'AuditLog'>): ReactNode {
  const { t } = useTranslation(['team', 'navigation']);
  const [filter, setFilter] = useState<AuditFilter>({});
  const events = useAuditEvents(filter);
  const staffNames = useStaffNames();
  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('navigation:titles.AuditLog')}
          subtitle={t('audit.subtitle')}
          onBack={navigation.goBack}
        />
      }
      toolbar={<AuditFilters filter={filter} onChange={setFilter} />}
      query={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AuditEventRow event={item} staffNames={staffNames} />}
      onEndReached={events.loadMore}
      isLoadingMore={events.isLoadingMore}
      emptyState={
        filter.actorUserId || filter.category ? (
          <EmptyState
            icon="funnel-outline"
            tone="neutral"
            title={t('audit.noMatches')}
            action={{ label: t('audit.clearFilter'), onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyState icon="document-text-outline" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
        )
      }
    />
  );
}
