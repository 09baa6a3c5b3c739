import { createTextSearch, type FaqEntry, type FaqText, type WithId } from '@tafaddal/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { ImportSheet } from '@/features/imports/components/import-sheet';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess, useProjectScope } from '@/infrastructure/session/session.hook';
import { useLinkedDocument } from '@/navigation/hooks/linked-document.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { FaqEmptyState } from '../components/faq-empty-state';
import { FaqEntrySheet } from '../components/faq-entry-sheet';
import { PreviewSheet } from '../components/preview-sheet';
import { UnansweredQuestionsLink } from '../components/unanswered-questions-link';
import { getFaqEntriesQuery } from '../services/faq.service';

type OpenSheet = { entry: WithId<FaqEntry> } | { initialQuestion: string } | 'preview';

const formatEntry = ({ question, answer }: FaqText): { title: string; subtitle: string } => ({
  title: question,
  subtitle: answer,
});

export function FaqScreen({ navigation, route }: StackScreenProps<'Faq'>): ReactNode {
  const { t } = useTranslation(['knowledge', 'common', 'imports', 'navigation']);
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(route.params?.sheet === 'preview' ? 'preview' : null);
  const [editorKey, setEditorKey] = useState(0);
  const [isImporting, setIsImporting] = useState(false);
  const scope = useProjectScope();
  const { data: entries, ...queryState } = useLiveQuery(getFaqEntriesQuery(scope));
  const searchEntries = useMemo(
    () => entries && createTextSearch(entries, ({ question, answer }) => `${question} ${answer}`),
    [entries],
  );
  const hasInbox = useHasAccess('inbox');
  const entryCount = entries?.length ?? 0;
  const linkedId = route.params?.faqEntryId;
  useLinkedDocument(linkedId ? getProjectDocument(scope, 'faqEntries', linkedId) : null, {
    openDocument: (entry) => setOpenSheet({ entry }),
    clearLink: () => navigation.setParams({ faqEntryId: undefined }),
  });
  const closeSheet = (): void => setOpenSheet(null);
  const addQuestion = (initialQuestion: string): void => setOpenSheet({ initialQuestion });
  const clearSearch = (): void => setSearchText('');

  function addAnotherQuestion(): void {
    setEditorKey(editorKey + 1);
    addQuestion('');
  }

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('navigation:titles.Faq')}
          subtitle={entryCount > 0 ? t('entryCount', { count: entryCount }) : undefined}
          onBack={navigation.goBack}
          actions={
            <Button variant="text" size="compact" label={t('imports:open')} onPress={() => setIsImporting(true)} />
          }
        />
      }
      toolbar={
        <>
          {hasInbox && <UnansweredQuestionsLink />}
          {entryCount > 0 && <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />}
        </>
      }
      actions={[
        { icon: 'add', label: t('add'), onPress: () => addQuestion('') },
        { label: t('preview.title'), onPress: () => setOpenSheet('preview') },
      ]}
      query={{ ...queryState, data: searchEntries?.(searchText) }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListRow {...formatEntry(item)} hasChevron onPress={() => setOpenSheet({ entry: item })} />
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
        openSheet && (
          <FaqEntrySheet
            key={editorKey}
            {...('entry' in openSheet
              ? { entry: entries?.find(({ id }) => id === openSheet.entry.id) ?? openSheet.entry }
              : openSheet)}
            onCreated={clearSearch}
            onAddAnother={addAnotherQuestion}
            onClose={closeSheet}
          />
        )
      )}
      {isImporting && (
        <ImportSheet
          kind="faq"
          formatRow={formatEntry}
          onImported={clearSearch}
          onClose={() => setIsImporting(false)}
        />
      )}
    </ListScreen>
  );
}
