import {
  getOrderCurrency,
  getOrderNoticeKind,
  type Fulfillment,
  type Order,
  type OrderStatus,
  type WithId,
} from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useEditForm, type EditFormController } from '@/components/form/edit-form.hook';
import type { NumberFieldValue } from '@/components/form/form-number-field';
import { showToast } from '@/components/ui/toast.store';
import { useCatalogItems } from '@/features/catalog/hooks/catalog-items.hook';
import { useCustomerEditField } from '@/features/customers/hooks/customer-edit-field.hook';
import type { DraftConfirmation } from '@/features/notices/hooks/draft-confirmation.hook';
import { useNoticeOffer } from '@/features/notices/hooks/notice-offer.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { createItemDraft } from '../components/order-items-field';
import { calculateDraftTotal, type OrderItemDraft } from '../services/order-draft';
import { formatOrderItem } from './order-labels.hook';

const orderSchema = OPERATIONS.saveOrder.input.pick({
  customerId: true,
  items: true,
  dueAt: true,
  fulfillment: true,
  address: true,
  paidAmount: true,
  notes: true,
  status: true,
});

interface OrderValues {
  customerId: string;
  items: OrderItemDraft[];
  /** ISO 8601. */
  dueAt: string | null;
  fulfillment: Fulfillment | null;
  address: string;
  paidAmount: NumberFieldValue;
  notes: string;
  status: OrderStatus;
}

export interface OrderFormOptions {
  /** The order to edit. Without it the form creates one. */
  order?: WithId<Order>;
  /** What a new order starts with, or the unsaved edits of `order`. */
  initialValues?: Partial<Pick<Order, Exclude<keyof OrderValues, 'customerId'>>>;
  /** The initial customer, who is fixed when `conversationId` is set. */
  customer?: { id: string; name: string | null };
  conversationId?: string;
  /** Set if `initialValues` come from the conversation's draft. */
  draft?: DraftConfirmation;
}

function toOrderValues(order: Partial<Order>): OrderValues {
  return {
    customerId: order.customerId ?? '',
    items: order.items?.length ? order.items.map(createItemDraft) : [createItemDraft()],
    dueAt: order.dueAt?.toISOString() ?? null,
    fulfillment: order.fulfillment ?? null,
    address: order.address ?? '',
    paidAmount: order.paidAmount ?? '',
    notes: order.notes ?? '',
    status: order.status ?? 'new',
  };
}

export function useOrderForm({ order, initialValues, customer, conversationId, draft }: OrderFormOptions): {
  form: EditFormController<OrderValues>;
  total: number;
  currency: string;
} {
  const project = useProject();
  const { t } = useTranslation('orders');
  const saveOrder = useOperation('saveOrder');
  const createOffer = useNoticeOffer();
  const catalogItems = useCatalogItems().data;
  const { formatMoney, formatDateTime } = useProjectFormatters();
  const currency = order ? getOrderCurrency(order, project) : project.currency;
  const blankPaidAmount = order && typeof order.paidAmount !== 'number' ? null : 0;

  function listItemMessages({ catalogItemId, soldByWeight, qty }: OrderItemDraft, index: number): string[][] {
    if (!catalogItemId) return [];
    const catalogItem = catalogItems?.find(({ id }) => id === catalogItemId);
    const isStored = order?.items.some((item) => item.catalogItemId === catalogItemId);
    if (catalogItems && !catalogItem && !isStored) return [[`items.${index}.name`, t('form.itemDeleted')]];
    const isValidQty =
      soldByWeight || catalogItem?.soldByWeight || typeof qty !== 'number' || (Number.isInteger(qty) && qty > 0);
    return isValidQty ? [] : [[`items.${index}.qty`, t('form.wholeQty')]];
  }

  const form = useEditForm({
    schema: orderSchema,
    record: order,
    initialChanges: initialValues,
    getValues: (record) => toOrderValues(record ?? { ...initialValues, customerId: customer?.id }),
    toInput: (values) => ({
      ...values,
      paidAmount: String(values.paidAmount).trim() ? values.paidAmount : blankPaidAmount,
    }),
    validate: ({ items }) => Object.fromEntries(items.flatMap(listItemMessages)),
    errorFields: { paid_amount_exceeds_total: 'paidAmount' },
    fields: {
      customerId: useCustomerEditField(),
      items: {
        label: t('items'),
        format: ({ items }) =>
          items.map((item) => `${formatOrderItem(item)} · ${formatMoney(item.unitPrice, currency)}`).join('\n'),
      },
      dueAt: { label: t('due.label'), format: ({ dueAt }) => (dueAt ? formatDateTime(dueAt) : '') },
      fulfillment: {
        label: t('fulfillment'),
        format: ({ fulfillment }) => (fulfillment ? t(`fulfillments.${fulfillment}`) : ''),
      },
      address: { label: t('address') },
      paidAmount: { label: t('payment.paidAmount') },
      notes: { label: t('notes') },
      status: { label: t('status'), format: ({ status }) => t(`statuses.${status}`), requiresReview: Boolean(draft) },
    },
    async onSubmit(input, { recordId }) {
      const dueAt = input.dueAt?.toISOString() ?? null;
      await saveOrder.mutateAsync({ ...input, dueAt, orderId: recordId, conversationId, draftId: draft?.draftId });
      const noticeKind = getOrderNoticeKind(input.status);
      if (draft && noticeKind) await draft.onSaved(recordId);
      else showToast({ message: t('form.saved'), followUp: noticeKind && createOffer(recordId) });
    },
  });
  return { form, currency, total: calculateDraftTotal(form.values.items, currency, order) };
}
