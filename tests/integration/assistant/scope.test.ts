import { staffIntentSchema } from '@tafaddal/functions/src/features/assistant/intent/staff-intent';
import { expect, it } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { createAssistantFixture } from './assistant-fixture';

const server = await startTestServer();

const GRANTS = {
  none: { permissions: ['analytics', 'settings', 'team'] },
  inbox: { permissions: ['inbox'] },
  scoped: { permissions: ['inbox'], inboxScope: 'assigned' },
  records: { permissions: ['orders', 'appointments'] },
};

/** Wafa's conversation is waiting, Salma's belongs to the scoped member, and Omar's to the owner. */
async function createBusiness(type) {
  const fixture = await createAssistantFixture(server, { type });
  const members = {};
  for (const [name, grant] of Object.entries(GRANTS)) members[name] = await fixture.addEmployee(grant);
  const cards = {};
  for (const [name, customerPhone, status, assigneeId] of [
    ['Wafa', '+966500000001', 'waiting', null],
    ['Salma', '+966500000002', 'assigned', members['scoped'].id],
    ['Omar', '+966500000003', 'assigned', fixture.owner.id],
  ]) {
    const customerName = `${name} Qahtani`;
    const customerId = await fixture.addCustomer(customerName, customerPhone);
    const conversation = { customerId, customerName, customerPhone, status, assigneeId, lastPreview: 'Toothache' };
    cards[name] = { kind: 'contact', id: customerId };
    cards[`${name} conversation`] = {
      kind: 'conversation',
      id: await fixture.project.insertConversation(conversation),
    };
  }
  const customerId = cards['Omar'].id;
  cards['record'] =
    type === 'shop'
      ? { kind: 'order', id: await fixture.addOrder(customerId) }
      : { kind: 'appointment', id: await fixture.addAppointment(customerId, '2030-01-16T15:00:00+03:00') };
  return { ...fixture, members, cards };
}

const BUSINESSES = { shop: await createBusiness('shop'), clinic: await createBusiness('clinic') };

/** The records that each member gets. A member who is not listed gets none. */
const CASES = [
  [
    'list_conversations',
    'shop',
    'all conversations',
    {
      inbox: ['Omar conversation', 'Salma conversation', 'Wafa conversation'],
      scoped: ['Salma conversation', 'Wafa conversation'],
    },
  ],
  [
    'list_conversations',
    'shop',
    'assigned conversations',
    { inbox: ['Omar conversation', 'Salma conversation'], scoped: ['Salma conversation'] },
  ],
  ['list_conversations', 'shop', "Omar's conversation", { inbox: ['Omar conversation'] }],
  ['find_contact', 'shop', "Omar's number", { inbox: ['Omar'], records: ['Omar'] }],
  ['find_contact', 'shop', 'whose number is 0500000001', { inbox: ['Wafa'], scoped: ['Wafa'], records: ['Wafa'] }],
  ['send_message', 'shop', 'send Omar: hello', { inbox: ['Omar conversation'] }],
  ['send_message', 'shop', 'send Salma: hello', { inbox: ['Salma conversation'], scoped: ['Salma conversation'] }],
  ['list_orders', 'shop', 'new orders', { records: ['record'] }],
  ['update_order', 'shop', 'mark order 1001 ready', { records: ['record'] }],
  ['list_appointments', 'clinic', 'appointments today', { records: ['record'] }],
  ['move_appointment', 'clinic', 'move it to 4 pm', { records: ['record'] }],
  ['cancel_appointment', 'clinic', 'cancel the appointment', { records: ['record'] }],
  ['create_appointment', 'clinic', 'book Omar tomorrow at 10', { records: ['new record'] }],
  ['greeting', 'shop', 'hello', {}],
  ['unsupported', 'shop', 'export everything', {}],
  ['find_contact', 'shop', 'his number', { inbox: ['Omar'] }, 'Omar conversation'],
  ['find_contact', 'shop', 'his number', { inbox: ['Omar'], records: ['Omar'] }, 'Omar'],
  ['find_contact', 'shop', 'his number', { records: ['Omar'] }, 'record'],
  ['find_contact', 'clinic', 'his number', { records: ['Omar'] }, 'record'],
  ['send_message', 'shop', 'tell him: hello', { inbox: ['Omar conversation'] }, 'Omar conversation'],
] as const;

it('has a case for every intent', () => {
  expect(new Set(CASES.map(([intent]) => intent))).toEqual(new Set(staffIntentSchema.shape.intent.options));
});

it.for(CASES)(
  '%s in a %s (%j) returns only what the member may read, and sends no record to the AI service',
  async ([, type, text, expectedLabels, contextLabel]) => {
    const { members, cards, readAction } = BUSINESSES[type];
    async function getLabel({ kind, id }) {
      const recordId = kind === 'action' ? (await readAction({ actionId: id })).payload.recordId : id;
      return Object.keys(cards).find((label) => cards[label].id === recordId) ?? 'new record';
    }

    for (const name of Object.keys(GRANTS)) {
      const answer = await members[name].askAssistant(text, {
        contextCards: contextLabel ? [cards[contextLabel]] : [],
      });
      expect((await Promise.all(answer.cards.map(getLabel))).sort(), name).toEqual(expectedLabels[name] ?? []);
      if (!expectedLabels[name]) expect(answer.text, name).not.toMatch(/Qahtani|50000000/);
    }

    const sentJson = JSON.stringify(server.aiService.requests);
    const recordValues = [
      'Qahtani',
      '50000000',
      'Toothache',
      'Kunafa',
      'Filling',
      ...Object.keys(cards).map((label) => cards[label].id),
    ];
    expect(server.aiService.requests).toHaveLength(4);
    expect(recordValues.filter((value) => sentJson.includes(value))).toEqual([]);
  },
);

it('sends a JSON Schema without references, whose properties are all required', async () => {
  await BUSINESSES.shop.owner.askAssistant('hello');
  const responseFormat = server.aiService.requests[0].response_format;
  expect(JSON.stringify(responseFormat)).not.toContain('$ref');
  expect(responseFormat).toMatchObject({
    json_schema: {
      strict: true,
      schema: { additionalProperties: false, required: Object.keys(staffIntentSchema.shape) },
    },
  });
});
