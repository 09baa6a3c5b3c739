import { createTextSearch, type SavedReply, type WithId } from '@tafaddal/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { SavedReplySheet } from '../components/saved-reply-sheet';
import { getSavedRepliesQuery } from '../services/saved-replies.service';

export function SavedRepliesScreen({ navigation }: StackScreenProps<'SavedReplies'>): ReactNode {
  const { t } = useTranslation(['savedReplies', 'attachments', 'common', 'navigation']);
  const [searchText, setSearchText] = useState('');
  const [editor, setEditor] = useState<{ reply?: WithId<SavedReply> } | null>(null);
  const { data: replies, ...queryState } = useLiveQuery(getSavedRepliesQuery(useProjectScope()));
  const searchReplies = useMemo(
    () => replies && createTextSearch(replies, ({ shortcut, text }) => `/${shortcut} ${text}`),
    [replies],
  );
  const hasReplies = Boolean(replies?.length);

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('navigation:titles.SavedReplies')}
          subtitle={hasReplies ? t('usageHint') : undefined}
          onBack={navigation.goBack}
        />
      }
      toolbar={hasReplies && <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />}
      actions={[{ icon: 'add', label: t('add'), onPress: () => setEditor({}) }]}
      query={{ ...queryState, data: searchReplies?.(searchText) }}
      keyExtractor={({ id }) => id}
      renderItem={({ item: reply }) => (
        <ListRow
          title={reply.shortcut}
          subtitle={reply.text || (reply.attachment?.fileName ?? t('attachments:picker.photos'))}
          trailing={reply.attachment && <Icon name="attach" color="textMuted" />}
          hasChevron
          onPress={() => setEditor({ reply })}
        />
      )}
      emptyState={
        hasReplies ? (
          <EmptyState icon="search" title={t('common:states.noResults')} message={t('common:states.noResultsHint')} />
        ) : (
          <EmptyState icon="flash-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        )
      }
    >
      {editor && (
        <SavedReplySheet
          reply={replies?.find(({ id }) => id === editor.reply?.id) ?? editor.reply}
          onSaved={() => setSearchText('')}
          onClose={() => setEditor(null)}
        />
      )}
    </ListScreen>
  );
}
