import { OperationError, type EncodedFile, type ImportPreview, type Project } from '@tafaddal/domain';
import type { Stored } from '@server/infrastructure/firestore/read';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { CATALOG_IMPORTER } from './catalog-importer';
import { FAQ_IMPORTER } from './faq-importer';
import type { Importer } from './importer';
import { parseImportFile } from './parse-import-file';

async function createPreview<Row>(
  importer: Importer<Row>,
  file: EncodedFile,
  project: Stored<Project>,
): Promise<ImportPreview<Row>> {
  const { format, maxRowCount } = importer;
  const { records, ...parsedFile } = await parseImportFile(file, format, project);
  if (records.length > maxRowCount) {
    throw new OperationError('import_too_many_rows', `rowCount=${records.length} exceeds ${maxRowCount}`);
  }
  const outcomes = await importer.listOutcomes(
    project,
    records.map(({ row }) => row),
  );
  const preview: ImportPreview<Row> = { ...parsedFile, rows: [], changes: [] };
  for (const [index, { row, source }] of records.entries()) {
    const outcome = outcomes[index];
    if (typeof outcome === 'string') {
      preview.errors.push({ ...source, reason: outcome });
    } else if (outcome) {
      preview.rows.push(row);
      preview.changes.push(outcome);
    }
  }
  preview.errors.sort((first, second) => first.rowNumber - second.rowNumber);
  return preview;
}

export const previewImport = defineProcedure('previewImport', ({ input, project }) =>
  input.kind === 'faq' ? createPreview(FAQ_IMPORTER, input, project) : createPreview(CATALOG_IMPORTER, input, project),
);
