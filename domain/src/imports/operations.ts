import * as z from 'zod';
import { catalogItemFieldsSchema } from '../catalog/operations';
import type { EncodedFile } from '../encoded-file';
import { faqTextSchema } from '../knowledge/operations';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { localeSchema } from '../operations/fields';
import { IMPORT_KINDS, type ImportPreview } from './import-preview';

const kindSchema = z.enum(IMPORT_KINDS);
const importRowSchema = z.union([faqTextSchema, catalogItemFieldsSchema]);
export type ImportRow = z.infer<typeof importRowSchema>;

export const importsOperations = {
  getImportSample: defineOperation('settings', { kind: kindSchema, locale: localeSchema }).withOutput<EncodedFile>(),
  previewImport: defineOperation('settings', {
    kind: kindSchema,
    fileName: z.string().max(255),
    // The handler checks the size, so that its refusal has its own reason.
    contentBase64: z.base64(),
  }).withOutput<ImportPreview<ImportRow>>(),
  commitImport: defineOperation('settings', {
    kind: kindSchema,
    rows: z.array(importRowSchema).max(LIMITS.catalogItemCount),
  }),
};
