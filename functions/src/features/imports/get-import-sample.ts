import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { CATALOG_FORMAT } from './rows/catalog-format';
import { FAQ_FORMAT } from './rows/faq-format';

/** In characters. */
const COLUMN_WIDTHS = { faq: 50, catalog: 20 };

export const getImportSample = defineProcedure('getImportSample', async ({ input: { kind, locale }, project }) => {
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const [titles = [], ...rows] = (kind === 'faq' ? FAQ_FORMAT : CATALOG_FORMAT).samples[project.type][locale];
  const header = titles.map((value) => ({ value, fontWeight: 'bold' as const }));
  const content = await writeXlsxFile([header, ...rows], {
    columns: titles.map(() => ({ width: COLUMN_WIDTHS[kind] })),
    rightToLeft: locale === 'ar',
  }).toBuffer();
  return { fileName: `${kind}-sample.xlsx`, contentBase64: content.toString('base64') };
});
