import { expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

it('keeps the fields that an edit omits, refuses a stale edit, and counts each change as new knowledge', async () => {
  const { owner, listDocuments, readDocument } = await createTestProject(server);
  const item = { catalogItemId: 'kunafa', name: 'كنافة', price: 45 };
  await owner.call('saveCatalogItem', { ...item, unit: 'كيلو', soldByWeight: true, durationMin: 30 });
  await owner.call('setCatalogItemAvailability', { ...item, available: false });
  for (const name of ['saveCatalogItem', 'deleteCatalogItem'] as const) {
    await expectRefusal(owner.call(name, { ...item, price: 1, expectedRevision: 0 }), 'edit_conflict');
  }
  await owner.call('saveCatalogItem', { ...item, price: 50, durationMin: null, expectedRevision: 1 });
  expect(await listDocuments('catalogItems')).toMatchObject([
    { id: 'kunafa', price: 50, unit: 'كيلو', soldByWeight: true, durationMin: null, available: false, revision: 2 },
  ]);

  await owner.call('deleteCatalogItem', item);
  await owner.call('deleteCatalogItem', item);
  expect(await listDocuments('catalogItems')).toEqual([]);
  expect(await readDocument()).toMatchObject({ knowledgeVersion: 4 });
});

it('stores one item for each name and unit', async () => {
  const { owner, listDocuments } = await createTestProject(server);
  const saveItem = (fields) => owner.call('saveCatalogItem', { name: 'كنافة', unit: 'كيلو', price: 45, ...fields });
  await saveItem({ catalogItemId: 'kilo' });
  await saveItem({ catalogItemId: 'plate', unit: 'صحن' });
  await expectRefusal(saveItem({ catalogItemId: 'new', name: 'كنافه' }), 'catalog_item_duplicate');
  await expectRefusal(saveItem({ catalogItemId: 'plate' }), 'catalog_item_duplicate');
  await expectRefusal(saveItem({ price: 50, expectedRevision: null }), 'edit_conflict');
  expect(await saveItem({ price: 50 })).toEqual({ catalogItemId: 'kilo' });
  expect(await listDocuments('catalogItems')).toMatchObject([{ price: 50 }, { unit: 'صحن' }]);
});
