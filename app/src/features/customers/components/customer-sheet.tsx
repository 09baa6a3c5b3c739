import type { CustomerMatch } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const customerSchema = OPERATIONS.saveCustomer.input.pick({ name: true, phone: true });

export type CustomerSummary = Omit<CustomerMatch, 'conversationIds'>;

interface CustomerSheetProps {
  /** Without an `id`, the initial values of a new customer. */
  customer: Partial<CustomerSummary>;
  onSaved?: (customer: CustomerSummary) => void;
  onClose: () => void;
}

export function CustomerSheet({ customer, onSaved, onClose }: CustomerSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const saveCustomer = useOperation('saveCustomer');
  const [newCustomerId] = useState(createId);
  const form = useForm({
    schema: customerSchema,
    initialValues: { name: customer.name ?? '', phone: customer.phone ?? '' },
    toInput: ({ name, phone }) => ({ name: name.trim() || null, phone: phone.trim() || null }),
    validate: ({ name, phone }) => ((name + phone).trim() ? {} : { name: t('errors.customer_name_or_phone_required') }),
    errorFields: { phone_invalid: 'phone', phone_in_use: 'phone', customer_name_or_phone_required: 'name' },
    async onSubmit(input) {
      const { customerId } = await saveCustomer.mutateAsync({ ...input, customerId: customer.id ?? newCustomerId });
      onSaved?.({ ...input, id: customerId });
    },
  });

  return (
    <FormSheet form={form} title={t(customer.id ? 'editCustomer' : 'newCustomer')} onClose={onClose}>
      <FormTextField name="name" label={t('name')} autoComplete="off" autoFocus />
      <FormTextField name="phone" kind="phone" label={t('phone')} hint={t('phoneHint')} />
    </FormSheet>
  );
}
