import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { QueryList } from '@/components/ui/query-list';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCustomerSearch } from '../hooks/customer-search.hook';
import { CustomerRow } from './customer-row';
import { CustomerSheet, type CustomerSummary } from './customer-sheet';

type SelectHandler = (customer: CustomerSummary) => void;

function CustomerMatches({ searchText, onSelect }: { searchText: string; onSelect: SelectHandler }): ReactNode {
  const { t } = useTranslation('customers');
  return (
    <QueryList
      query={useCustomerSearch(searchText)}
      keyExtractor={(customer) => customer.id}
      renderItem={({ item }) => <CustomerRow customer={item} onPress={() => onSelect(item)} />}
      emptyState={<EmptyState icon="search" tone="neutral" title={t('noMatch')} message={t('picker.noMatchHint')} />}
    />
  );
}

export function CustomerSearchSheet({
  onSelect,
  onClose,
}: {
  onSelect: SelectHandler;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('customers');
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const searchTerm = searchText.trim();

  return (
    <Sheet title={t('picker.title')} layout="fill" onClose={onClose}>
      <Column padding="lg">
        <SearchField autoFocus value={searchText} onChangeText={setSearchText} placeholder={t('searchPlaceholder')} />
      </Column>
      <ListRow
        title={t('newCustomer')}
        titleColor="primary"
        leading={<IconTile icon="person-add-outline" size={44} />}
        onPress={() => setIsCreating(true)}
      />
      {searchTerm ? (
        <CustomerMatches searchText={searchTerm} onSelect={onSelect} />
      ) : (
        <EmptyState icon="people-outline" tone="neutral" title={t('picker.prompt')} message={t('picker.promptHint')} />
      )}
      {isCreating && (
        <CustomerSheet
          customer={/\p{L}/u.test(searchTerm) ? { name: searchTerm } : { phone: searchTerm }}
          onSaved={onSelect}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Sheet>
  );
}
