import { createFaqSearch, type FaqEntry, type WithId } from '@tafaddal/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { FaqEmptyState } from '../components/faq-empty-state';
import { FaqEntrySheet } from '../components/faq-entry-sheet';
import { PreviewSheet } from '../components/preview-sheet';
import { getFaqEntriesQuery } from '../services/faq.service';

type OpenSheet = { entry: WithId<FaqEntry> } | { initialQuestion: string } | 'preview';

export function FaqScreen({ navigation }: StackScreenProps<'Faq'>): ReactNode {
  const { t } = useTranslation(['knowledge', 'common', 'navigation']);
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const { data: entries, ...queryState } = useLiveQuery(getFaqEntriesQuery(useProjectScope()));
  const searchEntries = useMemo(() => entries && createFaqSearch(entries), [entries]);
  const entryCount = entries?.length ?? 0;
  const closeSheet = (): void => setOpenSheet(null);
  const addQuestion = (initialQuestion: string): void => setOpenSheet({ initialQuestion });

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('navigation:titles.Faq')}
          subtitle={entryCount > 0 ? t('entryCount', { count: entryCount }) : undefined}
          onBack={navigation.goBack}
        />
      }
      toolbar={
        entryCount > 0 && <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      }
      actions={[
        { icon: 'add', label: t('add'), onPress: () => addQuestion('') },
        { label: t('preview.title'), onPress: () => setOpenSheet('preview') },
      ]}
      query={{ ...queryState, data: searchEntries?.(searchText) }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListRow
          title={item.question}
          subtitle={item.answer}
          hasChevron
          onPress={() => setOpenSheet({ entry: item })}
        />
      )}
      emptyState={
        entryCount > 0 ? (
          <EmptyState icon="search" title={t('common:states.noResults')} message={t('common:states.noResultsHint')} />
        ) : (
          <FaqEmptyState onSelectQuestion={addQuestion} />
        )
      }
    >
      {openSheet === 'preview' ? (
        <PreviewSheet onAddAnswer={addQuestion} onClose={closeSheet} />
      ) : (
        openSheet && <FaqEntrySheet {...openSheet} onClose={closeSheet} />
      )}
    </ListScreen>
  );
}
