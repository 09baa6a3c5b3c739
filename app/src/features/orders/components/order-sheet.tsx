import { getOrderNoticeKind } from '@tafaddal/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormNumberField } from '@/components/form/form-number-field';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { CustomerPicker } from '@/features/customers/components/customer-picker';
import { ConfirmationField } from '@/features/notices/components/confirmation-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useOrderForm, type OrderFormOptions } from '../hooks/order-form.hook';
import { previewOrderNotice } from '../services/order-draft';
import { OrderDueField } from './order-due-field';
import { OrderFulfillmentField } from './order-fulfillment-field';
import { OrderItemsField } from './order-items-field';
import { OrderStatusField } from './order-status-field';
import { OrderTotal } from './order-total';

type OrderSheetProps = PropsWithChildren<OrderFormOptions & { onClose: () => void }>;

/** `children` are rendered above the fields. */
export function OrderSheet({ onClose, children, ...options }: OrderSheetProps): ReactNode {
  const { t } = useTranslation('orders');
  const { order, customer, conversationId, draft } = options;
  const project = useProject();
  const { form, total, currency } = useOrderForm(options);
  return (
    <FormSheet
      form={form}
      title={order ? t('form.editTitle', { number: order.number }) : t('newOrder')}
      submitLabel={getOrderNoticeKind(form.values.status) ? draft?.submitLabel : undefined}
      summary={<OrderTotal total={total} currency={currency} />}
      onClose={onClose}
    >
      {children}
      <CustomerPicker name="customerId" initialLabel={customer?.name} disabled={conversationId !== undefined} />
      <OrderItemsField currency={currency} />
      <OrderDueField />
      <OrderFulfillmentField conversationId={conversationId} />
      <FormNumberField
        name="paidAmount"
        label={t('payment.paidAmount')}
        isOptional
        selectTextOnFocus
        trailing={
          <Button
            variant="text"
            size="compact"
            label={t('payment.fullAmount')}
            onPress={() => form.setFieldValue('paidAmount', total)}
          />
        }
      />
      <FormTextField
        name="notes"
        label={t('notes')}
        placeholder={t('form.notesPlaceholder')}
        isOptional
        multiline
        lineCount={2}
      />
      <OrderStatusField value={form.values.status} onChange={(status) => form.setFieldValue('status', status)} />
      {draft && (
        <ConfirmationField
          draft={draft}
          notice={previewOrderNotice({ ...form.values, total, currency, number: order?.number }, project)}
        />
      )}
    </FormSheet>
  );
}
