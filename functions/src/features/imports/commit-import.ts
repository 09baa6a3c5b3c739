import * as z from 'zod';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { parseWithSchema } from '@server/infrastructure/operations/parse-input';
import { CATALOG_IMPORTER } from './catalog-importer';
import { FAQ_IMPORTER } from './faq-importer';
import type { Importer } from './importer';

function commitRows<Row>(importer: Importer<Row>, context: ProjectTransaction & { input: unknown }): Promise<void> {
  const { rows } = parseWithSchema(z.object({ rows: z.array(importer.rowSchema) }), context.input);
  const rowsByKey = new Map(rows.map((row) => [importer.format.getKey(row), row]));
  return importer.writeRows(context, [...rowsByKey.values()]);
}

/** Writes all rows or none. It matches them to the stored records again, so a repeated call adds nothing. */
export const commitImport = defineMutation('commitImport', (context) =>
  context.input.kind === 'faq' ? commitRows(FAQ_IMPORTER, context) : commitRows(CATALOG_IMPORTER, context),
);
