import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation, type ErrorTable } from '../operations/definition';
import { idSchema } from '../operations/fields';
import { ORDER_STATUSES, orderItemSchema } from './order';

export const ordersOperations = {
  saveOrder: defineOperation('orders', {
    orderId: idSchema.optional(),
    customerId: idSchema,
    conversationId: idSchema.nullish(),
    items: z.array(orderItemSchema).min(1).max(LIMITS.orderItemCount),
    notes: z.string().trim().max(2000),
    status: z.enum(ORDER_STATUSES),
  }).withOutput<{ orderId: string; total: number }>(),
  setOrderStatus: defineOperation('orders', { orderId: idSchema, status: z.enum(ORDER_STATUSES) }),
};

export const ordersErrors = { order_total_too_large: 'invalid-argument' } satisfies ErrorTable;
