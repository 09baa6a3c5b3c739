import { useNavigation } from '@react-navigation/native';
import { hasFullInboxScope } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import type { InboxFilter } from '@/features/conversations/services/conversations.service';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useInboxChannels } from '@/infrastructure/session/directory.hook';
import { useHasAccess, useMember } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';
import { createLazyComponent } from '@/navigation/lazy-component';

const SetupChecklist = createLazyComponent('SetupChecklist', () => null);

interface InboxEmptyStateProps {
  filter: InboxFilter;
  onClearFilter: () => void;
}

export function InboxEmptyState({
  filter: { view, channelId, assigneeId },
  onClearFilter,
}: InboxEmptyStateProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'inbox.empty' });
  const navigation = useNavigation();
  const canConnect = useCanOpenRoute('Channels');
  const isOwner = useHasAccess('owner');
  const canReadAll = hasFullInboxScope(useMember());
  const { data: channels, isPending } = useInboxChannels();

  const action = { label: t('clearFilter'), onPress: onClearFilter };
  if (channelId || assigneeId || view === 'unread' || view === 'closed') {
    return <EmptyState icon="funnel-outline" tone="neutral" title={t('filteredTitle')} action={action} />;
  }
  if (isPending) return null;
  const hasMessage = channels?.some(({ firstEventAt }) => firstEventAt);
  const checklist = isOwner && !hasMessage && <SetupChecklist />;
  if (channels?.some((channel) => channel.connected)) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t(view === 'open' && hasMessage ? 'openTitle' : 'title')}
        message={t(canReadAll ? 'connected' : 'scoped')}
        action={view === 'open' && hasMessage ? action : undefined}
      >
        {checklist}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('connectTitle')}
      message={t(canConnect ? 'connectMessage' : 'askOwner')}
      action={
        canConnect ? { label: t('connect'), icon: 'add', onPress: () => navigation.navigate('Channels') } : undefined
      }
    >
      {checklist}
    </EmptyState>
  );
}
