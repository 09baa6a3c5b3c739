import type { Order, OrderStatus, WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { mergeEdits } from '@/components/form/merge-edits';
import { showToast } from '@/components/ui/toast.store';
import { CustomerPicker } from '@/features/customers/components/customer-picker';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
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
  const { t } = useTranslation('orders');
  const saveOrder = useOperation('saveOrder');
  const [orderId] = useState(() => order?.id ?? createId());
  const [initialValues] = useState(() => ({
    customerId: customer?.id ?? '',
    items: order?.items.map(createItemDraft) ?? [createItemDraft()],
    notes: order?.notes ?? '',
    // Null until the user selects one, so that the field follows a colleague's concurrent status change.
    status: null as OrderStatus | null,
  }));
  const currentStatus = order?.status ?? 'new';
  const form = useForm({
    schema: orderSchema,
    initialValues,
    toInput: (values) => ({
      ...(order ? mergeEdits<object>(initialValues, values, order) : values),
      status: values.status ?? currentStatus,
    }),
    async onSubmit(input) {
      await saveOrder.mutateAsync({ ...input, orderId, conversationId });
      showToast({ message: t('form.saved') });
    },
  });

  return (
    <FormSheet
      form={form}
      title={order ? t('form.editTitle', { number: order.number }) : t('newOrder')}
      summary={<OrderTotal total={calculateDraftTotal(form.values.items)} />}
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
      <OrderStatusField
        value={form.values.status ?? currentStatus}
        onChange={(status) => form.setFieldValue('status', status)}
      />
    </FormSheet>
  );
}
