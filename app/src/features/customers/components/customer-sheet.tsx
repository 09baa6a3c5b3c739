import type { CustomerMatch, Revisioned } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const customerSchema = OPERATIONS.saveCustomer.input.pick({ name: true, phone: true });

export type CustomerSummary = Omit<CustomerMatch, 'conversationIds'>;

interface CustomerSheetProps {
  /** Without an `id`, the initial values of a new customer. */
  customer: Partial<CustomerSummary>;
  onSaved?: (customer: CustomerSummary) => void;
  onClose: () => void;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function CustomerSheet({ customer, onSaved, onClose, children }: CustomerSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const saveCustomer = useOperation('saveCustomer');
  const { id, name = null, phone = null } = customer;
  // A summary has no `revision`, so the first save of a customer who was edited before merges with its refusal.
  const record: (CustomerSummary & Revisioned) | undefined = id ? { id, name, phone } : undefined;
  const form = useEditForm({
    schema: customerSchema,
    record,
    getValues: (stored) => ({ name: (stored ?? customer).name ?? '', phone: (stored ?? customer).phone ?? '' }),
    fields: { name: { label: t('name') }, phone: { label: t('phone') } },
    toInput: ({ name, phone }) => ({ name: name.trim() || null, phone: phone.trim() || null }),
    validate: ({ name, phone }) => ((name + phone).trim() ? {} : { name: t('errors.customer_name_or_phone_required') }),
    errorFields: { phone_invalid: 'phone', phone_in_use: 'phone', customer_name_or_phone_required: 'name' },
    async onSubmit({ expectedRevision, ...details }, { recordId: customerId }) {
      await saveCustomer.mutateAsync({ ...details, customerId, expectedRevision });
      onSaved?.({ ...details, id: customerId });
    },
  });

  return (
    <FormSheet form={form} title={t(customer.id ? 'editCustomer' : 'newCustomer')} onClose={onClose}>
      <FormTextField name="name" label={t('name')} autoComplete="off" autoFocus />
      <FormTextField name="phone" kind="phone" label={t('phone')} hint={t('phoneHint')} />
      {children}
    </FormSheet>
  );
}
