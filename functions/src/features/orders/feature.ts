import type { Feature } from '@server/infrastructure/feature';
import { saveOrder } from './save-order';
import { setOrderStatus } from './set-order-status';

export const ordersFeature: Feature = { operations: [saveOrder, setOrderStatus] };
