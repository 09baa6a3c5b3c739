import { expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

async function createImportProject(kind, overrides = {}) {
  const project = await createTestProject(server, overrides);
  const { owner } = project;
  return {
    ...project,
    previewText: (text) =>
      owner.call('previewImport', { kind, fileName: 'list.csv', contentBase64: Buffer.from(text).toString('base64') }),
    commitRows: (rows) => owner.call('commitImport', { kind, rows }),
  };
}

it.each([
  ['faq', 'shop'],
  ['catalog', 'shop'],
  ['catalog', 'clinic'],
])('reads every column of the %s sample of a %s', async (kind, type) => {
  const { owner } = await createImportProject(kind, { type });
  for (const locale of ['ar', 'en']) {
    const sample = await owner.call('getImportSample', { kind, locale });
    expect(await owner.call('previewImport', { kind, ...sample })).toMatchObject({
      changes: [{ type: 'added' }, { type: 'added' }],
      errors: [],
      ignoredColumns: [],
    });
  }
});

it('updates items without resetting what the file does not state, and adds each new one once', async () => {
  const { owner, previewText, commitRows, readDocument, listDocuments } = await createImportProject('catalog');
  const details = { unit: 'كيلو', soldByWeight: true, available: false };
  await owner.call('saveCatalogItem', { catalogItemId: 'kunafa', name: 'كنافه', price: 40, ...details });
  const { rows, changes } = await previewText('الاسم,السعر,متوفر\nكنافة,45 ر.س,\nمعمول,20,');
  expect(changes).toEqual([{ type: 'updated', previousPrice: 40 }, { type: 'added' }]);
  expect(await listDocuments('catalogItems')).toMatchObject([{ price: 40 }]);

  await Promise.all([commitRows(rows), commitRows([...rows, ...rows])]);
  expect(await listDocuments('catalogItems')).toHaveLength(2);
  expect(await readDocument('catalogItems/kunafa')).toMatchObject({
    name: 'كنافة',
    price: 45,
    revision: 1,
    ...details,
  });
});

it('tells items of one name apart by their unit', async () => {
  const { previewText, commitRows } = await createImportProject('catalog');
  await commitRows([{ name: 'كنافة', price: 40 }]);
  const { rows, changes } = await previewText('كنافة,45,كيلو\nكنافة,12,صحن');
  expect(changes).toMatchObject([{ type: 'updated' }, { type: 'added' }]);
  await commitRows(rows);
  expect(await previewText('كنافة,12,صحن')).toMatchObject({ changes: [{ type: 'unchanged' }] });
  expect(await previewText('كنافة,50')).toMatchObject({ rows: [], errors: [{ rowNumber: 1, reason: 'unit_missing' }] });
});

it('imports 1,000 items, and stores nothing of an import or a save that exceeds the limit', async () => {
  const { owner, ref, previewText, commitRows } = await createImportProject('catalog');
  const text = Array.from({ length: 1000 }, (_, index) => `صنف ${index},5`).join('\n');
  await expectRefusal(previewText(`${text}\nزائد,5`), 'import_too_many_rows');
  await commitRows((await previewText(text)).rows);

  const extraItem = { name: 'زائد', price: 5 };
  await expectRefusal(commitRows([{ name: 'صنف 1', price: 6 }, extraItem]), 'catalog_limit_reached');
  await expectRefusal(owner.call('saveCatalogItem', extraItem), 'catalog_limit_reached');
  expect((await ref.collection('catalogItems').where('price', '==', 5).count().get()).data().count).toBe(1000);
});

it('updates an FAQ entry by its question, and keeps the totals and limits', async () => {
  const { owner, previewText, commitRows, readDocument } = await createImportProject('faq');
  await owner.call('saveFaqEntry', { faqEntryId: 'address', question: 'اين', answer: 'جدة' });
  const { rows } = await previewText('أين؟\tالرياض\nمتى؟\tغداً');
  await commitRows(rows);
  await commitRows(rows);
  const longRows = Array.from({ length: 100 }, (_, index) => ({ question: `س${index}`, answer: 'ج'.repeat(1000) }));
  await expectRefusal(commitRows(longRows), 'faq_length_limit_reached');
  await expectRefusal(commitRows([{ name: 'كنافة', price: 5 }]), 'invalid_input');

  expect(await readDocument('faqEntries/address')).toMatchObject({ question: 'أين؟', answer: 'الرياض', revision: 1 });
  expect(await readDocument('faqTotals/current')).toMatchObject({ entryCount: 2, totalLength: 18 });
});
