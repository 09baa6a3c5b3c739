import { isolateText, type Order, type WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { showToast } from '@/components/ui/toast.store';
import { CustomerPicker } from '@/features/customers/components/customer-picker';
import { useCustomerEditField } from '@/features/customers/hooks/customer-edit-field.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { calculateDraftTotal } from '../services/order-draft';
import { createItemDraft, OrderItemsField } from './order-items-field';
import { OrderStatusField } from './order-status-field';
import { OrderTotal } from './order-total';

const orderSchema = OPERATIONS.saveOrder.input.pick({ customerId: true, items: true, notes: true, status: true });

interface OrderSheetProps {
  /** The order to edit. Without it the sheet creates one. */
  order?: WithId<Order>;
  /** The initial customer, who is fixed when `conversationId` is set. */
  customer?: { id: string; name: string | null };
  conversationId?: string;
  onClose: () => void;
}

export function OrderSheet({ order, customer, conversationId, onClose }: OrderSheetProps): ReactNode {
  const { currency } = useProject();
  const { t } = useTranslation('orders');
  const saveOrder = useOperation('saveOrder');
  const { formatMoney } = useProjectFormatters();
  const form = useEditForm({
    schema: orderSchema,
    record: order,
    getValues: (record) => ({
      customerId: record?.customerId ?? customer?.id ?? '',
      items: record?.items.map(createItemDraft) ?? [createItemDraft()],
      notes: record?.notes ?? '',
      status: record?.status ?? 'new',
    }),
    fields: {
      customerId: useCustomerEditField(),
      items: {
        label: t('items'),
        format: ({ items }) =>
          items
            .map(({ qty, name, unitPrice }) => `${qty} × ${isolateText(name)} · ${formatMoney(unitPrice)}`)
            .join('\n'),
      },
      notes: { label: t('notes') },
      status: { label: t('status'), format: ({ status }) => t(`statuses.${status}`) },
    },
    async onSubmit(input, { recordId }) {
      await saveOrder.mutateAsync({ ...input, orderId: recordId, conversationId });
      showToast({ message: t('form.saved') });
    },
  });

  return (
    <FormSheet
      form={form}
      title={order ? t('form.editTitle', { number: order.number }) : t('newOrder')}
      summary={<OrderTotal total={calculateDraftTotal(form.values.items, currency)} />}
      onClose={onClose}
    >
      <CustomerPicker name="customerId" initialLabel={customer?.name} disabled={conversationId !== undefined} />
      <OrderItemsField />
      <FormTextField
        name="notes"
        label={t('notes')}
        placeholder={t('form.notesPlaceholder')}
        isOptional
        multiline
        lineCount={2}
      />
      <OrderStatusField value={form.values.status} onChange={(status) => form.setFieldValue('status', status)} />
    </FormSheet>
  );
}
