import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, revisionShape } from '../operations/fields';
import { ORDER_STATUSES } from './order';

export const orderItemSchema = z.object({
  name: createLineSchema(1, 120),
  qty: z.int().min(1).max(100_000),
  unitPrice: z.number().min(0).max(1_000_000_000),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

export const ordersOperations = {
  saveOrder: defineOperation('orders', {
    ...revisionShape,
    orderId: idSchema.optional(),
    customerId: idSchema,
    conversationId: idSchema.nullish(),
    items: z.array(orderItemSchema).min(1).max(LIMITS.orderItemCount),
    notes: z.string().trim().max(2000),
    status: z.enum(ORDER_STATUSES),
  }).withOutput<{ orderId: string; total: number }>(),
  setOrderStatus: defineOperation('orders', { ...revisionShape, orderId: idSchema, status: z.enum(ORDER_STATUSES) }),
};
