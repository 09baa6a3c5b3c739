import { createAuditExcerpt, listAuditChanges, type AuditChange } from '@tafaddal/domain';
import * as z from 'zod';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { parseWithSchema } from '@server/infrastructure/operations/parse-input';
import { recordAuditChanges, type RecordEdit } from '@server/shared/record-audit-event';
import { CATALOG_IMPORTER } from './catalog-importer';
import { FAQ_IMPORTER } from './faq-importer';
import type { Importer } from './importer';

function commitRows<Row>(
  importer: Importer<Row>,
  context: ProjectTransaction & { input: unknown },
): Promise<RecordEdit[]> {
  const { rows } = parseWithSchema(z.object({ rows: z.array(importer.rowSchema) }), context.input);
  const rowsByKey = new Map(rows.map((row) => [importer.format.getKey(row), row]));
  return importer.writeRows(context, [...rowsByKey.values()]);
}

/** The counts, then the values that the import overwrote. */
function summarizeEdits(edits: RecordEdit[]): AuditChange[] {
  const updates = edits.filter(({ before }) => before);
  return [
    ...listAuditChanges(null, {
      addedCount: edits.length - updates.length || null,
      updatedCount: updates.length || null,
    }),
    ...updates.flatMap(({ label, before, after }) =>
      listAuditChanges(before, after).map((change) => ({ ...change, label: createAuditExcerpt(label) })),
    ),
  ];
}

/** Writes all rows or none. It matches them to the stored records again, so a repeated call adds nothing. */
export const commitImport = defineMutation('commitImport', async (context) => {
  const { kind } = context.input;
  const edits = await (kind === 'faq' ? commitRows(FAQ_IMPORTER, context) : commitRows(CATALOG_IMPORTER, context));
  await recordAuditChanges(context, `${kind}_imported`, summarizeEdits(edits));
});
