import { DAY_MS } from '@tafaddal/domain';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const getDaysAgo = (dayCount) => new Date(+server.clock.now() - dayCount * DAY_MS);

/** Without `fields`, an order as release 1 stored it. */
const createOrder = (ageDays, total, fields = {}) => ({
  number: 1001,
  customerName: 'نورة',
  customerPhone: '+966500000142',
  items: [{ name: 'كنافة', qty: 1, unitPrice: total }],
  total,
  status: 'delivered',
  notes: '',
  createdAt: getDaysAgo(ageDays),
  ...fields,
});

async function createProjectWith(collectionName, documents) {
  const project = await createTestProject(server, { type: collectionName === 'orders' ? 'shop' : 'clinic' });
  await insertDocuments(project.ref.collection(collectionName), documents);
  return project;
}

it('sums sales and unpaid amounts for each currency, without cancelled orders, up to the same time of day', async () => {
  const { owner } = await createProjectWith('orders', [
    createOrder(1, 0.1),
    createOrder(2, 0.2, { currency: 'SAR', paidAmount: 0.2, isUnpaid: false }),
    createOrder(7, 0.6),
    createOrder(6.9, 500),
    createOrder(60, 40, { currency: 'SAR', paidAmount: 15, isUnpaid: true }),
    createOrder(0, 900, { currency: 'SAR', paidAmount: 0, isUnpaid: true, status: 'cancelled' }),
    createOrder(0, 1.125, { currency: 'JOD', paidAmount: 1, isUnpaid: true, items: [{ name: 'معمول', qty: 3 }] }),
  ]);
  for (const currency of ['USD', 'JOD']) await owner.call('updateProject', { currency });
  expect(await owner.call('getSales', { periodDays: 7 })).toMatchObject({
    currencies: [
      { currency: 'JOD', sales: { current: 1.125, previous: 0 }, unpaidAmount: 0.125, unpaidOrderCount: 1 },
      { currency: 'SAR', sales: { current: 0.3, previous: 0.6 }, unpaidAmount: 25, unpaidOrderCount: 1 },
    ],
    bestSellers: [
      { name: 'كنافة', qty: 2, orderCount: 2 },
      { name: 'معمول', qty: 3, orderCount: 1 },
    ],
  });
});

it('counts visits, and no-shows among the appointments that have an outcome', async () => {
  const statuses = ['done', 'done', 'done', 'no_show', 'cancelled', 'booked'];
  const { owner } = await createProjectWith('appointments', [
    ...statuses.map((status) => ({ status, start: getDaysAgo(1) })),
    { status: 'no_show', start: getDaysAgo(6.9) },
  ]);
  expect(await owner.call('getVisits', { periodDays: 7 })).toEqual({
    visits: { current: 3, previous: 0, changePercent: null },
    noShowPercent: { current: 25, previous: null },
  });
});

describe('exportRecords', () => {
  async function exportWorkbook({ owner }, input) {
    const { contentBase64 } = await owner.call('exportRecords', { from: '2030-01-15', to: '2030-01-16', ...input });
    const content = Buffer.from(contentBase64, 'base64');
    const [rows, itemRows] = (await readXlsxFile(content)).map(({ data }) => data.slice(1));
    return { rows, itemRows, xml: strFromU8(unzipSync(content)['xl/worksheets/sheet1.xml']) };
  }

  it('writes local dates, numbers and literal text right to left, and records an audit event', async () => {
    const project = await createProjectWith('orders', [
      createOrder(0, 1, { createdAt: new Date('2030-01-14T20:59:59Z') }),
      createOrder(0, 2.5, { createdAt: new Date('2030-01-14T21:00:00Z'), customerName: '=1+1' }),
      createOrder(0, 1.125, { createdAt: new Date('2030-01-16T20:59:59Z'), currency: 'JOD', paidAmount: 1 }),
      createOrder(0, 4, { createdAt: new Date('2030-01-16T21:00:00Z') }),
    ]);
    const { rows, itemRows, xml } = await exportWorkbook(project, { kind: 'orders', locale: 'ar' });
    expect(rows.map((row) => row.slice(1, 9))).toEqual([
      [new Date('2030-01-15T00:00:00Z'), '=1+1', '+966500000142', '1 × كنافة', 2.5, null, null, 'SAR'],
      [expect.any(Date), 'نورة', '+966500000142', '1 × كنافة', 1.125, 1, 0.125, 'JOD'],
    ]);
    expect(itemRows[0]).toEqual([1001, 'كنافة', 1, null, 2.5, 2.5, 'SAR', 'تم التسليم']);
    expect(xml).toContain('rightToLeft="1"');
    expect(xml).not.toMatch(/<f[ >]/);
    expect(await project.listDocuments('auditEvents')).toContainEqual(
      expect.objectContaining({ type: 'orders_exported', subjectLabel: '2030-01-15 – 2030-01-16' }),
    );
  });

  it('exports appointments and customers, left to right in English', async () => {
    const appointment = { start: getDaysAgo(0), staffId: 'rami', service: 'كشف', durationMin: 30, status: 'no_show' };
    const project = await createProjectWith('appointments', [
      { ...appointment, customerName: 'نورة', familyMember: 'سلمى' },
    ]);
    await project.owner.call('saveStaff', { staffId: 'rami', displayName: 'د. رامي', bookable: true });
    await project.owner.call('saveCustomer', { name: 'نورة', phone: '0500000142' });
    const noon = new Date('2030-01-16T12:00:00Z');
    const { rows, xml } = await exportWorkbook(project, { kind: 'appointments', locale: 'en' });
    expect(rows).toEqual([[noon, 'نورة', null, 'كشف', 'د. رامي', 30, 'No-show', 'سلمى', null]]);
    expect(xml).not.toContain('rightToLeft="1"');
    expect((await exportWorkbook(project, { kind: 'customers' })).rows).toEqual([['نورة', '+966500000142', noon]]);
  });

  it('gives only the header for an empty range, and refuses a reversed one', async () => {
    const project = await createTestProject(server);
    expect((await exportWorkbook(project, { kind: 'orders' })).rows).toEqual([]);
    await expectRefusal(exportWorkbook(project, { kind: 'orders', to: '2030-01-14' }), 'invalid_input');
  });
});
