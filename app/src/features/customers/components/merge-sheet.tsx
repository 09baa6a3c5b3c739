import { mergeCustomerDetails } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useSearchInvalidation } from '../hooks/customer-search.hook';
import type { CustomerSummary } from '../services/customer-summary';
import { CustomerDirectory } from './customer-directory';
import { CustomerRow } from './customer-row';

interface MergePickerProps {
  /** The one that remains. */
  customer: CustomerSummary;
  onClose: () => void;
}

type MergeSheetProps = MergePickerProps & { duplicate: CustomerSummary; onMerged: () => void };

/** Shows both customers and the result before it merges them. */
export function MergeSheet({ customer, duplicate, onMerged, onClose }: MergeSheetProps): ReactNode {
  const { t } = useTranslation('customers', { keyPrefix: 'merge' });
  const invalidateSearches = useSearchInvalidation();
  const { mutate, isPending, error } = useOperation('mergeCustomers', {
    onSuccess() {
      showToast({ tone: 'success', message: t('done') });
      invalidateSearches();
      onMerged();
    },
  });
  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footerNotice={error && <Notice tone="danger" message={getErrorMessage(error)} />}
      footer={
        <Button
          flex
          label={t('confirm')}
          isLoading={isPending}
          onPress={() => mutate({ customerId: customer.id, duplicateId: duplicate.id })}
        />
      }
    >
      <Section title={t('before')}>
        <RowGroup>
          <CustomerRow customer={customer} />
          <CustomerRow customer={duplicate} />
        </RowGroup>
      </Section>
      <Section title={t('after')} description={t('effect')}>
        <RowGroup>
          <CustomerRow customer={{ ...customer, ...mergeCustomerDetails(customer, duplicate) }} />
        </RowGroup>
      </Section>
      <Notice tone="warning" message={t('warning')} />
    </Sheet>
  );
}

export function MergePicker({ customer, onClose }: MergePickerProps): ReactNode {
  const { t } = useTranslation('customers');
  const [searchText, setSearchText] = useState('');
  const [duplicate, setDuplicate] = useState<CustomerSummary | null>(null);
  return (
    <Sheet title={t('merge.choose')} layout="fill" onClose={onClose}>
      <Column padding="lg">
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('searchPlaceholder')} />
      </Column>
      <CustomerDirectory searchTerm={searchText.trim()} excludedId={customer.id} onSelect={setDuplicate} />
      {duplicate && (
        <MergeSheet customer={customer} duplicate={duplicate} onMerged={onClose} onClose={() => setDuplicate(null)} />
      )}
    </Sheet>
  );
}
