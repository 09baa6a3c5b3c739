import type { ordersErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const ordersEn = {
  order: 'Order',
  orderNumber: 'Order {{number}}',
  newOrder: 'New order',
  edit: 'Edit order',
  items: 'Items',
  moreItems_one: '{{count}} more item',
  moreItems_other: '{{count}} more items',
  total: 'Total',
  notes: 'Notes',
  status: 'Status',
  filter: 'Filter by status',
  allStatuses: 'All',
  statuses: { new: 'New', preparing: 'Preparing', ready: 'Ready', delivered: 'Delivered', cancelled: 'Cancelled' },
  statusActions: {
    preparing: 'Start preparing',
    ready: 'Mark ready',
    delivered: 'Mark delivered',
    cancelled: 'Cancel order',
  },
  changeStatus: 'Change status of order {{number}}',
  statusChanged: 'Order {{number}}: {{status}}',
  undo: 'Undo',
  cancel: {
    title: 'Cancel order {{number}}?',
    message: 'It stays in the list as cancelled. The customer is not notified.',
    keep: 'Keep order',
  },
  form: {
    editTitle: 'Edit order {{number}}',
    item: 'Item {{number}}',
    itemName: 'Item name',
    qty: 'Quantity',
    unitPrice: 'Unit price',
    addItem: 'Add item',
    removeItem: 'Remove item {{number}}',
    notesPlaceholder: 'Delivery address, pickup time…',
    saved: 'Order saved',
  },
  empty: {
    title: 'No orders yet',
    message: 'Add one here, or create it from a customer’s conversation.',
    filtered: 'No orders have this status',
    showAll: 'Show all orders',
    customer: 'This customer has no orders yet.',
  },
  notFound: { title: 'We could not find this order', message: 'Check the link, and that the right business is open.' },
  errors: {
    order_total_too_large: 'The order total is too large. Check the quantities and prices.',
  } satisfies ErrorTranslations<typeof ordersErrors>,
} as const;
