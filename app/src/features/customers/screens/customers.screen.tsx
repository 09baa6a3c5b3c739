import { canReadAllCustomers } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/ui/add-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useStyles } from '@/components/ui/screen.styles';
import { SearchField } from '@/components/ui/search-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { CustomerDirectory } from '../components/customer-directory';
import { CustomerSheet } from '../components/customer-sheet';
import { parseSearchTerm, type CustomerSummary } from '../services/customer-summary';

export function CustomersScreen({ navigation }: StackScreenProps<'Customers'>): ReactNode {
  const { t } = useTranslation(['customers', 'navigation']);
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  // Any other member could not open a customer who has no conversation.
  const canCreate = canReadAllCustomers(useMember());
  const searchTerm = searchText.trim();
  const openCustomer = ({ id }: CustomerSummary): void => navigation.navigate('Customer', { customerId: id });
  const actions = canCreate && <AddButton label={t('newCustomer')} onPress={() => setIsCreating(true)} />;

  return (
    <Screen
      layout="fill"
      width="content"
      header={<ScreenHeader title={t('navigation:titles.Customers')} onBack={navigation.goBack} actions={actions} />}
    >
      <View style={styles.toolbar}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('searchPlaceholder')} />
      </View>
      <CustomerDirectory searchTerm={searchTerm} onSelect={openCustomer} />
      {isCreating && (
        <CustomerSheet
          customer={parseSearchTerm(searchTerm)}
          onSaved={openCustomer}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
