import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, revisionShape } from '../operations/fields';
import { CUSTOMER_ACCESS, CUSTOMER_NAME_MAX_LENGTH } from './customer';

export interface CustomerMatch {
  id: string;
  name: string | null;
  phone: string | null;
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
    customerId: idSchema.optional(),
    ...customerDetailsSchema.shape,
  }).withOutput<{ customerId: string }>(),
};
