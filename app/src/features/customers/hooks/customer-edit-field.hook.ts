import type { CustomerLink } from '@tafaddal/domain';
import type { EditField } from '@/components/form/edit-form.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** Describes the `customerId` field of an order or appointment to `useEditForm`. */
export function useCustomerEditField(): EditField<CustomerLink, string> {
  const { t } = useTranslation('customers');
  return { label: t('picker.label'), format: ({ customerName, customerPhone }) => customerName ?? customerPhone ?? '' };
}
