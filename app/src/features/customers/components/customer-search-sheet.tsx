import { useState, type ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { parseSearchTerm, type CustomerSummary } from '../services/customer-summary';
import { CustomerDirectory } from './customer-directory';
import { CustomerSheet } from './customer-sheet';

type SelectHandler = (customer: CustomerSummary) => void;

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
      <CustomerDirectory searchTerm={searchTerm} onSelect={onSelect} />
      {isCreating && (
        <CustomerSheet customer={parseSearchTerm(searchTerm)} onSaved={onSelect} onClose={() => setIsCreating(false)} />
      )}
    </Sheet>
  );
}
