import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, instantSchema, revisionShape } from '../operations/fields';
import { FULFILLMENTS, MAX_ORDER_TOTAL, ORDER_STATUSES } from './order';

const countSchema = z.int().min(1);
const weightSchema = z.number().min(0.001);

/** Only an item with a `catalogItemId` may have a fractional `qty`; the server checks that it is sold by weight. */
export const orderItemAmountsSchema = z
  .object({
    catalogItemId: idSchema.nullish(),
    qty: z.number().max(100_000),
    unitPrice: z.number().min(0).max(1_000_000_000),
  })
  .superRefine(({ catalogItemId, qty }, context) => {
    const result = (catalogItemId ? weightSchema : countSchema).safeParse(qty, { reportInput: true });
    for (const issue of result.error?.issues ?? []) context.addIssue({ ...issue, path: ['qty'] });
  });

export const orderItemSchema = orderItemAmountsSchema.safeExtend({ name: createLineSchema(1, 120) });
export type OrderItemInput = z.infer<typeof orderItemSchema>;

export const ordersOperations = {
  /** An edit keeps each optional field that it omits; null clears one. */
  saveOrder: defineOperation('orders', {
    ...revisionShape,
    orderId: idSchema.optional(),
    customerId: idSchema,
    conversationId: idSchema.nullish(),
    /** The conversation's open draft, which this creation or edit consumes. */
    draftId: idSchema.optional(),
    items: z.array(orderItemSchema).min(1).max(LIMITS.orderItemCount),
    dueAt: instantSchema.nullish(),
    fulfillment: z.enum(FULFILLMENTS).nullish(),
    address: z.string().trim().max(500).nullish(),
    paidAmount: z.number().min(0).max(MAX_ORDER_TOTAL).nullish(),
    notes: z.string().trim().max(2000),
    status: z.enum(ORDER_STATUSES),
  }).withOutput<{ orderId: string; total: number }>(),
  setOrderStatus: defineOperation('orders', { ...revisionShape, orderId: idSchema, status: z.enum(ORDER_STATUSES) }),
};
