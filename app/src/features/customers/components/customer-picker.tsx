import { useState, type ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { PickerField } from '@/components/ui/picker-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCustomerTitle } from '../hooks/customer-labels.hook';
import { useCustomerDocument } from '../hooks/customer.hook';
import type { CustomerSummary } from '../services/customer-summary';
import { CustomerSearchSheet } from './customer-search-sheet';
import { StandingNote } from './standing-note';

interface CustomerPickerProps {
  /** The form field that holds the customer's id, or an empty string. */
  name: string;
  /** The name or phone number of the customer whose id is the field's initial value. */
  initialLabel?: string | null;
  disabled?: boolean;
}

/** A form field that finds a customer by name or number, or creates a walk-in. */
export function CustomerPicker({ name, initialLabel = null, disabled }: CustomerPickerProps): ReactNode {
  const { t } = useTranslation('customers');
  const field = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const [selectedCustomer, setSelectedCustomer] = useState<CustomerSummary>();
  const title = useCustomerTitle(
    selectedCustomer?.id === field.value ? selectedCustomer : { name: initialLabel, phone: null },
  );
  const note = useCustomerDocument(field.value).data?.note;

  function selectCustomer(customer: CustomerSummary): void {
    setSelectedCustomer(customer);
    field.onChange(customer.id);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('picker.label')}
        valueLabel={field.value ? title : undefined}
        placeholder={t('searchPlaceholder')}
        icon="person-outline"
        error={field.error && !field.value ? t('picker.required') : field.error}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <StandingNote note={note} />
      {isOpen && <CustomerSearchSheet onSelect={selectCustomer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
