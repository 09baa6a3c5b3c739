import type { CatalogItem, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { ImportSheet } from '@/features/imports/components/import-sheet';
import { createId } from '@/infrastructure/api/create-id';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { useLinkedDocument } from '@/navigation/hooks/linked-document.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { AvailabilitySwitch } from '../components/availability-switch';
import { CatalogItemSheet } from '../components/catalog-item-sheet';
import { useCatalogItemFormatter } from '../hooks/catalog-item-formatter.hook';
import { useCatalogItems } from '../hooks/catalog-items.hook';

export function CatalogScreen({ navigation, route }: StackScreenProps<'Catalog'>): ReactNode {
  const { t } = useTranslation(['catalog', 'common', 'imports', 'navigation']);
  const { type } = useProject();
  const formatItem = useCatalogItemFormatter();
  const [searchText, setSearchText] = useState('');
  const [editor, setEditor] = useState<{ key: string; item?: WithId<CatalogItem> } | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const { itemCount, ...query } = useCatalogItems(searchText);
  const scope = useProjectScope();
  const linkedId = route.params?.catalogItemId;
  useLinkedDocument(linkedId ? getProjectDocument(scope, 'catalogItems', linkedId) : null, {
    openDocument: (item) => setEditor({ key: item.id, item }),
    clearLink: () => navigation.setParams({ catalogItemId: undefined }),
  });
  const addItem = (): void => setEditor({ key: createId() });
  const clearSearch = (): void => setSearchText('');

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('navigation:titles.Catalog')}
          subtitle={itemCount > 0 ? t(`${type}.itemCount`, { count: itemCount }) : undefined}
          onBack={navigation.goBack}
        />
      }
      toolbar={
        itemCount > 0 && (
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t(`${type}.search`)} />
        )
      }
      actions={[
        { icon: 'add', label: t(`${type}.add`), onPress: addItem },
        { label: t('imports:open'), onPress: () => setIsImporting(true) },
      ]}
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListRow
          {...formatItem(item)}
          titleColor={item.available ? 'text' : 'textMuted'}
          lineCount={2}
          // The key keeps a pending change with its item when the list recycles the row.
          actions={<AvailabilitySwitch key={item.id} item={item} />}
          onPress={() => setEditor({ key: item.id, item })}
        />
      )}
      emptyState={
        itemCount > 0 ? (
          <EmptyState icon="search" title={t('common:states.noResults')} message={t('common:states.noResultsHint')} />
        ) : (
          <EmptyState icon="pricetags-outline" title={t(`${type}.emptyTitle`)} message={t(`${type}.emptyMessage`)} />
        )
      }
    >
      {editor && (
        <CatalogItemSheet
          key={editor.key}
          item={query.data?.find(({ id }) => id === editor.item?.id) ?? editor.item}
          onCreated={clearSearch}
          onAddAnother={addItem}
          onClose={() => setEditor(null)}
        />
      )}
      {isImporting && (
        <ImportSheet
          kind="catalog"
          formatRow={formatItem}
          onImported={clearSearch}
          onClose={() => setIsImporting(false)}
        />
      )}
    </ListScreen>
  );
}
