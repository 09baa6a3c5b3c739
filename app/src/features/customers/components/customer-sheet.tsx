import { normalizeLine } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { confirmDiscard } from '@/components/ui/confirmation.store';
import { hasErrorReason } from '@/infrastructure/api/operation-error';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useSearchInvalidation } from '../hooks/customer-search.hook';
import type { CustomerSummary } from '../services/customer-summary';
import { MergeSheet } from './merge-sheet';
import { PhoneHolderNotice } from './phone-holder-notice';

const customerSchema = OPERATIONS.saveCustomer.input.pick({ name: true, phone: true, note: true });

interface CustomerSheetProps {
  /** Without an `id`, the initial values of a new customer. */
  customer: Partial<CustomerSummary>;
  /** Also called with an existing customer who is chosen in place of a new one. */
  onSaved?: (customer: CustomerSummary) => void;
  onClose: () => void;
  focusedField?: 'name' | 'note';
}

export function CustomerSheet({ customer, onSaved, onClose, focusedField = 'name' }: CustomerSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const saveCustomer = useOperation('saveCustomer', { onSuccess: useSearchInvalidation() });
  const [duplicate, setDuplicate] = useState<CustomerSummary | null>(null);
  const { id, name = null, phone = null, note, revision } = customer;
  // Without `revision`, the first save of a customer who was edited before merges with its refusal.
  const record = id ? { id, name, phone, note, revision } : undefined;
  const form = useEditForm({
    schema: customerSchema,
    record,
    getValues(stored) {
      const values = stored ?? customer;
      return { name: values.name ?? '', phone: values.phone ?? '', note: values.note ?? '' };
    },
    fields: { name: { label: t('name') }, phone: { label: t('phone') }, note: { label: t('note') } },
    toInput: ({ name, phone, note }) => ({ name: name.trim() || null, phone: phone.trim() || null, note }),
    validate: ({ name, phone, note }) =>
      (name + phone).trim() || (id && note !== (customer.note ?? ''))
        ? {}
        : { name: t('errors.customer_name_or_phone_required') },
    errorFields: { phone_invalid: 'phone', phone_in_use: 'phone', customer_name_or_phone_required: 'name' },
    async onSubmit({ expectedRevision, ...details }, { recordId: customerId }) {
      await saveCustomer.mutateAsync({ ...details, customerId, expectedRevision });
      onSaved?.({ ...details, id: customerId });
    },
  });
  const typedPhone = normalizeLine(form.values.phone);
  const isPhoneTaken =
    hasErrorReason(saveCustomer.error, 'phone_in_use') && saveCustomer.variables?.phone === typedPhone;

  async function chooseExisting(holder: CustomerSummary): Promise<void> {
    if (form.values.note.trim() && !(await confirmDiscard())) return;
    onClose();
    onSaved?.(holder);
  }

  function startMerge(holder: CustomerSummary): void {
    // The merge stores this form of the number, and the typed one would conflict with it.
    void form.setFieldValue('phone', holder.phone);
    setDuplicate(holder);
  }

  /** Saves the other fields that were typed. */
  async function finishMerge(): Promise<void> {
    setDuplicate(null);
    if (await form.submit()) onClose();
  }

  return (
    <FormSheet form={form} title={t(id ? 'editCustomer' : 'newCustomer')} onClose={onClose}>
      <FormTextField name="name" label={t('name')} autoComplete="off" autoFocus={focusedField === 'name'} />
      <FormTextField name="phone" kind="phone" label={t('phone')} hint={t('phoneHint')} />
      {isPhoneTaken && (
        <PhoneHolderNotice phone={typedPhone} customerId={id} onAccept={id ? startMerge : chooseExisting} />
      )}
      <FormTextField
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        isOptional
        multiline
        lineCount={3}
        autoFocus={focusedField === 'note'}
      />
      {id && duplicate && (
        <MergeSheet
          customer={{ ...customer, id, name, phone }}
          duplicate={duplicate}
          onMerged={finishMerge}
          onClose={() => setDuplicate(null)}
        />
      )}
    </FormSheet>
  );
}
