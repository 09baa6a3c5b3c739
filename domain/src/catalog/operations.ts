import * as z from 'zod';
import { durationMinSchema } from '../appointments/operations';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, revisionShape } from '../operations/fields';
import { orderItemSchema } from '../orders/operations';

/** An omitted field keeps its stored value, or takes its default in a new item. */
export const catalogItemFieldsSchema = z.object({
  name: orderItemSchema.shape.name,
  price: orderItemSchema.shape.unitPrice,
  unit: createLineSchema(0, 30).optional(),
  soldByWeight: z.boolean().optional(),
  durationMin: durationMinSchema.nullish(),
  available: z.boolean().optional(),
});
export type CatalogItemFields = z.infer<typeof catalogItemFieldsSchema>;

export const catalogOperations = {
  saveCatalogItem: defineOperation('settings', {
    ...revisionShape,
    catalogItemId: idSchema.optional(),
    ...catalogItemFieldsSchema.shape,
  }).withOutput<{ catalogItemId: string }>(),
  setCatalogItemAvailability: defineOperation('settings', {
    ...revisionShape,
    catalogItemId: idSchema,
    available: z.boolean(),
  }),
  deleteCatalogItem: defineOperation('settings', { ...revisionShape, catalogItemId: idSchema }),
};
