import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectHttpRefusal, expectRefusal, getOutcome } from '../support/expect-refusal';
import { createTestProject, createTestUser, PROJECT_INPUT } from '../support/test-project';
import { startTestServer } from '../support/test-server';
import { connectWebchat } from '../support/webchat-client';

const server = await startTestServer();
const shop = await createTestProject(server);
const clinic = await createTestProject(server, { type: 'clinic' });
const webchat = await connectWebchat(shop);
for (const { owner } of [shop, clinic]) {
  await owner.call('saveCustomer', { customerId: 'noura', name: 'نورة', phone: null });
}

const ITEM = { name: 'كنافة', qty: 1, unitPrice: 5 };
const ORDER = { customerId: 'noura', items: [ITEM], notes: '', status: 'new' };
const APPOINTMENT = {
  customerId: 'noura',
  staffId: clinic.owner.id,
  service: 'فحص',
  start: '2030-01-20T07:00:00.000Z',
  durationMin: 30,
};
const FAQ_ENTRY = { question: 'هل توصلون؟', answer: 'نعم' };

describe.each([
  ['saveOrder', shop, 'orders', 'orderId', ORDER, { items: [ITEM, ITEM] }],
  ['saveAppointment', clinic, 'appointments', 'appointmentId', APPOINTMENT, { service: 'حشوة' }],
  ['saveStaff', clinic, 'staff', 'staffId', { displayName: 'رنا', bookable: true }, { bookable: false }],
  ['saveCustomer', shop, 'customers', 'customerId', { name: 'هدى', phone: null }, { phone: '+966500000142' }],
  ['saveFaqEntry', shop, 'faqEntries', 'faqEntryId', FAQ_ENTRY, { answer: 'لا' }],
  ['connectChannel', shop, 'channels', 'channelId', { kind: 'webchat', name: 'الموقع' }, { name: 'المتجر' }],
])('%s', (operationName, project, collectionName, idField, input, changes) => {
  const saveRecord = (id, overrides) => project.owner.call(operationName, { ...input, [idField]: id, ...overrides });

  it('accepts a repeated request, and refuses other values from a stale creation or edit', async () => {
    await saveRecord('record', { expectedRevision: null });
    await saveRecord('record', { expectedRevision: null });
    await expectRefusal(saveRecord('record', { ...changes, expectedRevision: null }), 'edit_conflict');
    await saveRecord('record', { ...changes, expectedRevision: 0 });
    await saveRecord('record', { ...changes, expectedRevision: 0 });
    await expectRefusal(saveRecord('record', { expectedRevision: 0 }), 'edit_conflict');
    expect(await project.readDocument(`${collectionName}/record`)).toMatchObject({ ...changes, revision: 1 });
  });

  it('does not create the record of an edit', async () => {
    await expectRefusal(saveRecord('missing', { expectedRevision: 0 }), 'edit_conflict');
    expect(await project.readDocument(`${collectionName}/missing`)).toBeUndefined();
  });
});

it('keeps a revoked permission revoked', async () => {
  const { id: memberId } = await shop.insertMember({ permissions: ['inbox', 'orders'] });
  await shop.owner.call('updateMember', { memberId, permissions: ['inbox'] });
  const staleInput = { memberId, permissions: ['inbox', 'orders', 'analytics'], expectedRevision: 0 };
  await expectRefusal(shop.owner.call('updateMember', staleInput), 'edit_conflict');
  await expectRefusal(shop.owner.call('removeMember', staleInput), 'edit_conflict');
  expect(await shop.readDocument(`members/${memberId}`)).toMatchObject({ permissions: ['inbox'], revision: 1 });
});

it('does not resend an invitation that was narrowed or revoked', async () => {
  const invitation = { email: `${randomUUID()}@example.com`, permissions: ['inbox', 'orders'] };
  const { memberId } = await shop.owner.call('inviteMember', invitation);
  await shop.owner.call('updateMember', { memberId, permissions: ['inbox'] });
  await expectRefusal(shop.owner.call('inviteMember', { ...invitation, expectedRevision: 0 }), 'edit_conflict');
  await expectRefusal(shop.owner.call('revokeInvitation', { memberId, expectedRevision: 0 }), 'edit_conflict');
  await shop.owner.call('revokeInvitation', { memberId, expectedRevision: 1 });
  await expectRefusal(shop.owner.call('inviteMember', { ...invitation, expectedRevision: 1 }), 'edit_conflict');
});

it('keeps a changed currency, and discloses only the fields of the edit', async () => {
  await shop.owner.call('updateProject', { currency: 'KWD' });
  const { details } = await shop.owner
    .call('updateProject', { name: 'الريحان', currency: 'SAR', expectedRevision: 0 })
    .catch((error) => error);
  expect(details).toEqual({
    reason: 'edit_conflict',
    storedFields: { values: { name: PROJECT_INPUT.name, currency: 'KWD', revision: 1 }, instants: {} },
  });
  expect(await shop.readDocument()).toMatchObject({ currency: 'KWD' });
});

it('commits one of two simultaneous edits of businessInfo', async () => {
  const { owner, readDocument } = await createTestProject(server);
  const texts = ['يوجد موقف', 'التوصيل مجاني'];
  const outcomes = await Promise.all(
    texts.map((businessInfo) => getOutcome(owner.call('updateProject', { businessInfo, expectedRevision: 0 }))),
  );
  expect(outcomes.toSorted()).toEqual(['edit_conflict', 'succeeded']);
  expect(await readDocument()).toMatchObject({ businessInfo: texts[outcomes.indexOf('succeeded')] });
});

it('neither deletes an edited FAQ entry nor restores a deleted one', async () => {
  const { faqEntryId } = await shop.owner.call('saveFaqEntry', FAQ_ENTRY);
  await shop.owner.call('saveFaqEntry', { ...FAQ_ENTRY, faqEntryId, answer: 'لا' });
  await expectRefusal(shop.owner.call('deleteFaqEntry', { faqEntryId, expectedRevision: 0 }), 'edit_conflict');
  const target = { faqEntryId, expectedRevision: 1 };
  await shop.owner.call('deleteFaqEntry', target);
  await shop.owner.call('deleteFaqEntry', target);
  await expectRefusal(shop.owner.call('saveFaqEntry', { ...FAQ_ENTRY, ...target }), 'edit_conflict');
  expect(await shop.readDocument(`faqEntries/${faqEntryId}`)).toBeUndefined();
});

it('keeps the number that a visitor left', async () => {
  const visitor = await webchat.startVisitor();
  const customerId = (await visitor.conversationRef.get()).get('customerId');
  await visitor.call('details', { name: null, phone: '0505550148' });
  await expect(
    shop.owner.call('saveCustomer', { customerId, name: 'رامي', phone: null, expectedRevision: 0 }),
  ).rejects.toMatchObject({ details: { storedFields: { values: { phone: '+966505550148', revision: 1 } } } });
});

it('keeps a cancelled appointment cancelled', async () => {
  const start = '2030-01-21T07:00:00.000Z';
  const { appointmentId } = await clinic.owner.call('saveAppointment', { ...APPOINTMENT, start });
  await clinic.owner.call('setAppointmentStatus', { appointmentId, status: 'cancelled' });
  const staleInput = { ...APPOINTMENT, appointmentId, status: 'booked', expectedRevision: 0 };
  await expect(clinic.owner.call('saveAppointment', staleInput)).rejects.toMatchObject({
    details: { storedFields: { values: { status: 'cancelled' }, instants: { start } } },
  });
  await expectRefusal(clinic.owner.call('setAppointmentStatus', staleInput), 'edit_conflict');
  expect(await clinic.readDocument(`appointments/${appointmentId}`)).toMatchObject({ status: 'cancelled' });
});

it('refuses to undo a status change of an order that was then cancelled', async () => {
  const { orderId } = await shop.owner.call('saveOrder', ORDER);
  const setStatus = (status, expectedRevision) =>
    shop.owner.call('setOrderStatus', { orderId, status, expectedRevision });
  await setStatus('preparing', 0);
  await setStatus('cancelled', 1);
  await expectRefusal(setStatus('new', 1), 'edit_conflict');
  expect(await shop.readDocument(`orders/${orderId}`)).toMatchObject({ status: 'cancelled' });
});

it('refuses a repeated projectId with other values', async () => {
  const user = await createTestUser(server);
  const input = { ...PROJECT_INPUT, projectId: randomUUID() };
  await user.call('createProject', input);
  await expectRefusal(user.call('createProject', { ...input, name: 'عيادة النور', type: 'clinic' }), 'edit_conflict');
});

it('refuses a repeated message id with other text', async () => {
  const visitor = await webchat.startVisitor('مرحبا');
  await expectHttpRefusal(visitor.sendMessage('سلام', 'first'), 400, 'edit_conflict');
  await visitor.sendStaffReply({ messageId: 'reply', text: 'أهلاً' });
  await expectRefusal(visitor.sendStaffReply({ messageId: 'reply', text: 'تفضّل' }), 'edit_conflict');
});
