import { LIMITS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { createTestProject, PROJECT_INPUT } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const project = await createTestProject(server);
const manager = await project.insertMember({ permissions: ['settings', 'team'] });

/** Calls the operation as `manager`, and returns the events that it added. */
async function collectEvents(name, input) {
  const previousIds = (await project.listDocuments('auditEvents')).map(({ id }) => id);
  await manager.call(name, input);
  return (await project.listDocuments('auditEvents')).filter(({ id }) => !previousIds.includes(id));
}

it('keeps the names and addresses that the actor and the subject had at the time', async () => {
  const member = await project.insertMember();
  const [{ id }] = await collectEvents('updateMember', { memberId: member.id, permissions: ['settings'] });
  await server.db.doc(`users/${manager.id}`).update({ displayName: 'سلمى' });
  expect(await project.readDocument(`auditEvents/${id}`)).toMatchObject({
    actor: { name: 'ليلى', email: manager.email },
    subject: { name: 'ليلى', email: member.email },
  });
  expect(await collectEvents('updateMember', { memberId: member.id, permissions: [] })).toMatchObject([
    { actor: { name: 'سلمى', email: manager.email } },
  ]);
});

it.each([
  [
    'business_details_updated',
    { name: PROJECT_INPUT.name, waitThresholdMin: 5 },
    [{ field: 'waitThresholdMin', before: 10, after: 5 }],
  ],
  [
    'business_hours_updated',
    {
      hours: PROJECT_INPUT.hours.slice(1),
      hoursExceptions: [{ name: 'العيد', from: '2030-02-04', to: '2030-02-06', hours: [] }],
    },
    [
      { field: 'hours', day: 0, before: '09:00–17:00', after: null },
      { field: 'hoursExceptions', label: 'العيد', before: null, after: '2030-02-04 – 2030-02-06' },
    ],
  ],
  [
    'business_info_updated',
    { businessInfo: 'ن'.repeat(LIMITS.businessInfoLength) },
    [{ field: 'businessInfo', before: null, after: `${'ن'.repeat(LIMITS.auditTextLength)}…` }],
  ],
])('records %s with before and after, and nothing for a repeated call', async (type, input, changes) => {
  expect(await collectEvents('updateProject', input)).toMatchObject([{ type, actorUserId: manager.id, changes }]);
  expect(await collectEvents('updateProject', input)).toEqual([]);
});

it.each([
  {
    kind: 'faq_entry',
    noun: 'FaqEntry',
    record: { faqEntryId: 'entry', question: 'توصيل' },
    change: { field: 'answer', before: 'نعم', after: 'لا' },
  },
  {
    kind: 'catalog_item',
    noun: 'CatalogItem',
    record: { catalogItemId: 'item', name: 'توصيل' },
    change: { field: 'price', before: 5, after: 0 },
  },
])('records the creation, edit and deletion of a $kind once each', async ({ kind, noun, record, change }) => {
  for (const [name, action, expectedChange] of [
    [`save${noun}`, 'added', { ...change, before: null, after: change.before }],
    [`save${noun}`, 'updated', change],
    [`delete${noun}`, 'deleted', { ...change, before: change.after, after: null }],
  ] as const) {
    const input = { ...record, [change.field]: expectedChange.after };
    expect(await collectEvents(name, input)).toMatchObject([
      { type: `${kind}_${action}`, subjectLabel: 'توصيل', changes: expect.arrayContaining([expectedChange]) },
    ]);
    expect(await collectEvents(name, input)).toEqual([]);
  }
});

it.each([
  ['catalog', (name, price) => ({ name, price }), { field: 'price', before: 1, after: 2 }],
  ['faq', (question, value) => ({ question, answer: String(value) }), { field: 'answer', before: '1', after: '2' }],
])('records a %s import as one bounded event', async (kind, createRow, change) => {
  const createInput = (length, value) => ({
    kind,
    rows: Array.from({ length }, (_, index) => createRow(`صنف ${index}`, value)),
  });
  await manager.call('commitImport', createInput(30, 1));
  const events = await collectEvents('commitImport', createInput(32, 2));
  expect(events).toMatchObject([{ type: `${kind}_imported`, omittedChangeCount: 20 }]);
  expect(events[0].changes).toHaveLength(LIMITS.changesPerAuditEvent);
  expect(events[0].changes.slice(0, 3)).toEqual([
    { field: 'addedCount', before: null, after: 2 },
    { field: 'updatedCount', before: null, after: 30 },
    { ...change, label: 'صنف 0' },
  ]);
  expect(await collectEvents('commitImport', createInput(32, 2))).toEqual([]);
});
