import type { Fulfillment, OrderStatus } from '@tafaddal/domain';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/theme';

export const ORDER_STATUS_APPEARANCE: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  new: { icon: 'receipt-outline', tone: 'primary' },
  preparing: { icon: 'hourglass-outline', tone: 'warning' },
  ready: { icon: 'bag-check-outline', tone: 'success' },
  delivered: { icon: 'checkmark-done', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
};

/** The status that a row offers as its shortcut. The status menu allows any change. */
export const NEXT_ORDER_STATUS = {
  new: 'preparing',
  preparing: 'ready',
  ready: 'delivered',
  delivered: null,
  cancelled: null,
} as const satisfies Record<OrderStatus, OrderStatus | null>;

export const FULFILLMENT_ICONS: Record<Fulfillment, IconName> = {
  pickup: 'storefront-outline',
  delivery: 'car-outline',
};
