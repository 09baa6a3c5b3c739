import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/action-menu';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { MemberRow } from '../components/member-row';
import { MemberSheet } from '../components/member-sheet';
import { TransferOwnershipSheet } from '../components/transfer-ownership-sheet';
import { useMemberActions } from '../hooks/member-actions.hook';
import { useTeamList } from '../hooks/team.hook';
import type { NamedMember, TeamListItem } from '../services/team-list';
import { useStyles } from './team.styles';

type Overlay = { type: 'invite' } | { type: 'menu' | 'edit' | 'transfer'; member: NamedMember };

export function TeamScreen({ navigation }: StackScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation(['team', 'navigation', 'common']);
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const teamList = useTeamList(searchText);
  const { getActions, hasPendingAction } = useMemberActions({
    onEdit: (member) => setOverlay({ type: 'edit', member }),
    onTransfer: (member) => setOverlay({ type: 'transfer', member }),
  });
  const closeOverlay = (): void => setOverlay(null);

  function renderItem({ item }: { item: TeamListItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Text
          role="heading"
          aria-level={2}
          variant="secondary"
          weight="semibold"
          color="textMuted"
          style={styles.heading}
        >
          {t(`list.${item.id}`, { total: item.total })}
        </Text>
      );
    }
    const { member } = item;
    return (
      <MemberRow
        member={member}
        hasPendingAction={hasPendingAction(member)}
        onEdit={() => setOverlay({ type: 'edit', member })}
        onOpenMenu={() => setOverlay({ type: 'menu', member })}
      />
    );
  }

  return (
    <ListScreen
      header={<ScreenHeader title={t('navigation:titles.Team')} onBack={navigation.goBack} />}
      actions={[{ icon: 'add', label: t('form.inviteTitle'), onPress: () => setOverlay({ type: 'invite' }) }]}
      toolbar={<SearchField value={searchText} onChangeText={setSearchText} placeholder={t('list.search')} />}
      query={teamList}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListFooterComponent={
        teamList.hasOnlyOwner ? (
          <EmptyState icon="people-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        ) : null
      }
      emptyState={
        <EmptyState icon="search" title={t('common:states.noResults')} message={t('common:states.noResultsHint')} />
      }
    >
      {overlay?.type === 'menu' && (
        <ActionMenu title={overlay.member.name} actions={getActions(overlay.member)} onClose={closeOverlay} />
      )}
      {overlay?.type === 'invite' && <MemberSheet onClose={closeOverlay} />}
      {overlay?.type === 'edit' && <MemberSheet member={overlay.member} onClose={closeOverlay} />}
      {overlay?.type === 'transfer' && <TransferOwnershipSheet member={overlay.member} onClose={closeOverlay} />}
    </ListScreen>
  );
}
