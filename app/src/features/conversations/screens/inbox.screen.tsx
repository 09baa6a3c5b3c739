import { useNavigation } from '@react-navigation/native';
import { canAccessChannel } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useStyles } from '@/components/ui/screen.styles';
import { SearchField } from '@/components/ui/search-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import { ConversationSplitView } from '../components/conversation-split-view';
import { BulkSelectionButton } from '../components/inbox/bulk-selection-button';
import { ConversationList } from '../components/inbox/conversation-list';
import { ConversationRow } from '../components/inbox/conversation-row';
import { InboxEmptyState } from '../components/inbox/inbox-empty-state';
import { InboxFilters } from '../components/inbox/inbox-filters';
import { InboxNotices } from '../components/inbox/inbox-notices';
import { SearchResults } from '../components/inbox/search-results';
import { useBulkSelection, type BulkSelection } from '../hooks/bulk-selection.hook';
import { useInbox } from '../hooks/conversation.hook';
import { DEFAULT_INBOX_FILTER, type InboxFilter } from '../services/conversations.service';

interface InboxListProps {
  filter: InboxFilter;
  /** The listener stays open, so that ending a search reads no page again. */
  isHidden: boolean;
  bulkSelection: BulkSelection;
  onClearFilter: () => void;
}

/** Holds the query, so that a new message renders neither the header nor the filters. */
function InboxList({ filter, isHidden, bulkSelection, onClearFilter }: InboxListProps): ReactNode {
  const inbox = useInbox(filter);
  if (isHidden) return null;
  return (
    <ConversationList
      query={inbox}
      bulkSelection={bulkSelection}
      RowComponent={ConversationRow}
      emptyState={<InboxEmptyState filter={filter} onClearFilter={onClearFilter} />}
    />
  );
}

function InboxPane(): ReactNode {
  const { t } = useTranslation(['navigation', 'customers']);
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(DEFAULT_INBOX_FILTER);
  const member = useMember();
  if (filter.channelId && !canAccessChannel(member, filter.channelId)) setFilter({ view: filter.view });
  const isSearching = searchText.trim() !== '';
  const bulkSelection = useBulkSelection();
  const navigation = useNavigation();
  const headerActions = (
    <>
      {!isSearching && <BulkSelectionButton selection={bulkSelection} />}
      <IconButton
        icon="people-outline"
        label={t('titles.Customers')}
        onPress={() => navigation.navigate('Customers')}
      />
    </>
  );

  return (
    <Screen layout="fill" header={<TabHeader title={t('titles.Conversations')} actions={headerActions} />}>
      <View style={styles.toolbar}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('customers:searchPlaceholder')} />
        {!isSearching && <InboxFilters filter={filter} onChange={setFilter} />}
      </View>
      <InboxNotices />
      {isSearching && <SearchResults searchText={searchText} />}
      <InboxList
        key={JSON.stringify(filter)}
        filter={filter}
        isHidden={isSearching}
        bulkSelection={bulkSelection}
        onClearFilter={() => setFilter({ view: 'all' })}
      />
    </Screen>
  );
}

export function InboxScreen(): ReactNode {
  return (
    <ConversationSplitView>
      <InboxPane />
    </ConversationSplitView>
  );
}
