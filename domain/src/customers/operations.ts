import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, revisionShape } from '../operations/fields';
import { CUSTOMER_ACCESS, CUSTOMER_NAME_MAX_LENGTH } from './customer';
import { ERASED_CUSTOMER_ID } from './customer-link';

export interface CustomerMatch {
  id: string;
  name: string | null;
  phone: string | null;
  note?: string;
  blocked?: boolean;
  /** Only the conversations that the caller may read. */
  conversationIds: string[];
}

export const customerDetailsSchema = z.object({
  name: createLineSchema(0, CUSTOMER_NAME_MAX_LENGTH).nullable(),
  phone: createLineSchema(0, 40).nullable(),
});

export const customersOperations = {
  searchCustomers: defineOperation(CUSTOMER_ACCESS, { query: z.string().max(100) }).withOutput<{
    customers: CustomerMatch[];
  }>(),
  saveCustomer: defineOperation(CUSTOMER_ACCESS, {
    ...revisionShape,
    customerId: idSchema.refine((id) => id !== ERASED_CUSTOMER_ID).optional(),
    ...customerDetailsSchema.shape,
    /** Undefined keeps the stored note. */
    note: z.string().trim().max(LIMITS.customerNoteLength).optional(),
  }).withOutput<{ customerId: string }>(),
  setCustomerBlocked: defineOperation('inbox', { customerId: idSchema, blocked: z.boolean() }),
  /** Deletes the customer `duplicateId`, whose conversations and records pass to `customerId`. */
  mergeCustomers: defineOperation(CUSTOMER_ACCESS, { customerId: idSchema, duplicateId: idSchema }),
  eraseCustomer: defineOperation('owner', { customerId: idSchema }),
  /** Returns those of `conversationIds` that do not exist, so that a device can delete its copies. */
  findErasedConversations: defineOperation('inbox', {
    conversationIds: z.array(idSchema).max(LIMITS.conversationsPerErasureCheck),
  }).withOutput<{ conversationIds: string[] }>(),
};
