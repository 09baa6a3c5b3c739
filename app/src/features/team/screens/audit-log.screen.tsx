import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { AuditEventRow } from '../components/audit-event-row';
import { useAuditEvents } from '../hooks/team.hook';

export function AuditLogScreen({ navigation }: StackScreenProps<'AuditLog'>): ReactNode {
  const { t } = useTranslation(['team', 'navigation']);
  const events = useAuditEvents();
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
      query={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AuditEventRow event={item} staffNames={staffNames} />}
      onEndReached={events.loadMore}
      isLoadingMore={events.isLoadingMore}
      emptyState={
        <EmptyState icon="document-text-outline" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
      }
    />
  );
}
