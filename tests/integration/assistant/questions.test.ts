import { EMPTY_INTENT } from '@tafaddal/dev/fakes/ai/parse-staff-request';
import { DAY_MS, MINUTE_MS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { startTestServer } from '../../support/test-server';
import { createAssistantFixture, getCardIds } from './assistant-fixture';

const server = await startTestServer();

it('counts the waiting conversations in the member’s language, and shows the 20 longest waits', async () => {
  const { project, owner } = await createAssistantFixture(server);
  const conversationIds = await Promise.all(
    Array.from({ length: 22 }, (_, index) =>
      project.insertConversation({
        status: 'waiting',
        waitingSince: new Date(+server.clock.now() - (22 - index) * MINUTE_MS),
      }),
    ),
  );
  await project.insertConversation({ status: 'closed' });

  const answer = await owner.askAssistant('how many conversations are waiting');
  expect(answer.text).toBe('I found 22 conversations waiting for a reply. Here are the first 20.');
  expect(getCardIds(answer)).toEqual(conversationIds.slice(0, 20));
  await server.db.doc(`users/${owner.id}`).update({ locale: 'ar' });
  expect((await owner.askAssistant('من ينتظر؟')).text).toBe('وجدت 22 محادثة بانتظار الرد. هذه أول 20 نتيجة.');
});

it('finds conversations by status, assignee, channel and day', async () => {
  const { project, owner } = await createAssistantFixture(server);
  const closed = await project.insertConversation({ status: 'closed', channelKind: 'instagram' });
  server.clock.advance(DAY_MS);
  const own = await project.insertConversation({ status: 'assigned', assigneeId: owner.id });
  server.clock.advance(MINUTE_MS);
  const unread = await project.insertConversation({ status: 'bot', unreadCount: 2 });

  for (const [text, expectedIds] of [
    ['closed conversations', [closed]],
    ['open conversations', [unread, own]],
    ['unread conversations', [unread]],
    ['my conversations today', [own]],
    ['Instagram chats', [closed]],
    ['محادثات أمس', [closed]],
  ] as const) {
    expect(getCardIds(await owner.askAssistant(text)), text).toEqual(expectedIds);
  }
});

it('finds orders by status, number, customer and day', async () => {
  const { owner, addCustomer, addOrder } = await createAssistantFixture(server);
  const noura = await addCustomer('نورة السالم');
  const earlier = await addOrder(noura, { status: 'ready' });
  server.clock.advance(DAY_MS);
  const latest = await addOrder(noura);
  const khaled = await addCustomer('خالد');
  const other = await addOrder(khaled);
  await addOrder(khaled, { status: 'delivered' });

  for (const [text, expectedIds] of [
    ['show new orders', [other, latest]],
    ['وين الطلب ١٠٠١', [earlier]],
    ['وش آخر طلب لنوره؟', [latest]],
    ['orders yesterday', [earlier]],
    ['order 9999', []],
    ['pending orders', [other, latest, earlier]],
  ] as const) {
    expect(getCardIds(await owner.askAssistant(text)), text).toEqual(expectedIds);
  }
});

it('finds orders by due time and by payment', async () => {
  const { owner, addCustomer, addOrder } = await createAssistantFixture(server);
  const customerId = await addCustomer('Noura');
  const evening = await addOrder(customerId, { dueAt: '2030-01-17T17:00:00+03:00', paidAmount: 30 });
  const night = await addOrder(customerId, { dueAt: '2030-01-17T00:30:00+03:00', paidAmount: 130 });
  await addOrder(customerId, { dueAt: '2030-01-17T18:00:00+03:00', paidAmount: 0, status: 'cancelled' });
  server.clock.set('2030-01-17T09:00:00Z');
  const undated = await addOrder(customerId);
  const friday = await addOrder(customerId, { dueAt: '2030-01-18T00:00:00+03:00', paidAmount: 0 });

  for (const [text, expectedIds] of [
    ['orders today', [night, undated, evening]],
    ['طلبات الجمعة', [friday]],
    ["Noura's orders tomorrow", [friday]],
    ['orders placed today', [friday, undated]],
    ['overdue orders', [night]],
    ['the next order', [evening]],
    ['who has not paid?', [friday, undated, evening]],
    ['unpaid orders today', [undated, evening]],
    ['paid orders', [night]],
    ['is order 1001 paid?', [evening]],
  ] as const) {
    expect(getCardIds(await owner.askAssistant(text)), text).toEqual(expectedIds);
  }
});

it('says "at least" when it stops at the scan limit', async () => {
  const { project, owner } = await createAssistantFixture(server);
  const orders = Array.from({ length: 301 }, (_, index) => ({ number: 1001 + index, status: 'new' }));
  await insertDocuments(project.ref.collection('orders'), orders);
  expect((await owner.askAssistant('new orders')).text).toMatch(/^I found at least 300 orders marked new\./);
});

it('finds a contact by name, by a local number and by the card last shown', async () => {
  const { owner, addCustomer, addOrder } = await createAssistantFixture(server);
  const id = await addCustomer('Noura', '0501234567');
  const contextCards = [{ kind: 'order', id: await addOrder(id) }];
  const expectedCards = [{ kind: 'contact', id, name: 'Noura', phone: '+966501234567', conversationIds: [] }];
  expect((await owner.askAssistant("what is NOURA's number")).cards).toEqual(expectedCards);
  expect((await owner.askAssistant('لمن الرقم ٠٥٠١٢٣٤٥٦٧')).cards).toEqual(expectedCards);
  expect((await owner.askAssistant('what is her number?', { contextCards })).cards).toEqual(expectedCards);
  expect(await owner.askAssistant('what is her number?')).toMatchObject({ cards: [], followUp: 'detail' });
});

it('reads "today" in the project’s timezone, and excludes cancelled appointments', async () => {
  const { owner, addCustomer, addAppointment } = await createAssistantFixture(server, { type: 'clinic' });
  const customerId = await addCustomer('Noura');
  await addAppointment(customerId, '2030-01-16T15:00:00+03:00');
  await addAppointment(customerId, '2030-01-17T09:00:00+03:00', { status: 'cancelled' });
  const first = await addAppointment(customerId, '2030-01-17T10:00:00+03:00');
  const second = await addAppointment(customerId, '2030-01-17T11:00:00+03:00');
  server.clock.set('2030-01-16T21:30:00Z');

  const answer = await owner.askAssistant('appointments today');
  expect(answer.text).toMatch(/^I found 2 appointments on Thursday,? 17 January\.$/);
  expect(getCardIds(answer)).toEqual([first, second]);
  expect(getCardIds(await owner.askAssistant("Noura's next appointment"))).toEqual([first]);
  expect((await owner.askAssistant('new orders')).text).toBe(
    'This is a clinic, so it has appointments rather than orders.',
  );
});

it('is unavailable after a failed request or an invalid intent, without a retry', async () => {
  const { owner } = await createAssistantFixture(server);
  const responses = [
    { status: 500 },
    { refusal: 'No' },
    { content: { ...EMPTY_INTENT, intent: 'delete_project' } },
    { content: { ...EMPTY_INTENT, intent: 'list_orders', date: '2030-02-30' } },
    { content: { ...EMPTY_INTENT, intent: 'move_appointment', newTime: '25:00' } },
  ];
  for (const response of responses) {
    server.aiService.enqueueResponse(response);
    await expectRefusal(owner.askAssistant('new orders'), 'assistant_unavailable');
  }
  expect(server.aiService.requests).toHaveLength(5);
});
