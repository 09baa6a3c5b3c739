import { expect, it } from 'vitest';
import { parseWhatsAppEntry } from './parse-whatsapp-entry';

const RECEIVED_AT = new Date('2030-01-16T09:00:05Z');
const HEADER = { id: 'wamid.a/b', from: '962790000001', from_user_id: 'JO.1', timestamp: '1894784400' };
const UNSUPPORTED = { contentType: 'unsupported', text: '' };

function parseValue(value, field = 'messages', reportIssue?) {
  const entry = { changes: [{ field, value: { metadata: { phone_number_id: '10' }, ...value } }] };
  return parseWhatsAppEntry(entry, RECEIVED_AT, reportIssue).flatMap(({ events }) => events);
}

const parseMessage = (type, content, overrides = {}) =>
  parseValue({ messages: [{ ...HEADER, type, [type]: content, ...overrides }] });

const createCartItem = (quantity, price, currency = 'SAR') => ({
  product_retailer_id: 'TEA',
  quantity,
  item_price: price,
  currency,
});

it('gives each message the profile of its own sender', () => {
  const events = parseValue({
    contacts: [
      { user_id: 'JO.2', profile: { username: 'rami' } },
      { wa_id: '962790000001', profile: { name: 'هدى' } },
    ],
    messages: [HEADER, { id: '2', from_user_id: 'JO.2' }, { id: '3', from: '962790000003' }],
  });
  expect(events).toMatchObject([
    { contact: { externalId: 'JO.1', phone: '+962790000001', name: 'هدى' }, occurredAt: new Date('2030-01-16T09:00Z') },
    { contact: { externalId: 'JO.2', phone: null, name: 'rami' }, occurredAt: RECEIVED_AT },
    { contact: { externalId: '962790000003', phone: '+962790000003', name: null } },
  ]);
});

it.each([
  ['text', { body: ' نعم\n' }, { contentType: 'text', text: ' نعم\n' }],
  ['button', { text: 'تأكيد', payload: 'OK' }, { contentType: 'text', text: 'تأكيد' }],
  ['interactive', { list_reply: { title: 'كبير' } }, { contentType: 'text', text: 'كبير' }],
  ['interactive', { button_reply: { title: 'لا' } }, { contentType: 'text', text: 'لا' }],
  ['audio', { id: '5', mime_type: 'audio/ogg' }, { contentType: 'audio', media: [{ source: '5', mime: 'audio/ogg' }] }],
  ['document', { id: '5', caption: 'فاتورة', filename: 'a.pdf' }, { text: 'فاتورة', media: [{ fileName: 'a.pdf' }] }],
  ['image', { caption: 'هذا', url: 'https://cdn.example/a' }, { contentType: 'image', text: 'هذا', media: [] }],
  ['location', { latitude: '31.9', longitude: 35.9, name: 'البيت' }, { location: { latitude: 31.9, label: 'البيت' } }],
  ['contacts', [{ name: { formatted_name: 'رامي' }, phones: [{ phone: '079' }] }], { text: 'رامي\n079' }],
  [
    'order',
    { product_items: [{ product_retailer_id: 'TEA', quantity: 2 }] },
    { contentType: 'order', text: '2 × TEA' },
  ],
  [
    'order',
    { product_items: [createCartItem('3', '0.1'), createCartItem(1, 45)] },
    { text: '3 × TEA @ 0.1 SAR\n1 × TEA @ 45 SAR\n= 45.3 SAR' },
  ],
  [
    'order',
    { product_items: [createCartItem(1, 2), createCartItem(1, 2, 'AED')] },
    { text: '1 × TEA @ 2 SAR\n1 × TEA @ 2 AED' },
  ],
  ['order', { product_items: [createCartItem(1, 2), createCartItem(null, '')] }, { text: '1 × TEA @ 2 SAR\n? × TEA' }],
  [
    'interactive',
    { nfm_reply: { response_json: '{"flow_token":"t","gift":false,"count":0,"to":{"city":"إربد"}}' } },
    { contentType: 'form', text: 'gift: false\ncount: 0\nto: city: إربد' },
  ],
  ['interactive', { nfm_reply: { response_json: '{"area":' } }, { contentType: 'form', text: '{"area":' }],
  ['text', { body: '' }, UNSUPPORTED],
  ['location', { latitude: 200, longitude: 0 }, UNSUPPORTED],
  ['interactive', undefined, UNSUPPORTED],
  ['constructor', {}, UNSUPPORTED],
])('parses type=%s with %j', (type, content, expected) => {
  expect(parseMessage(type, content)).toMatchObject([{ type: 'message', externalId: 'wamid.a/b', content: expected }]);
});

it.each([
  ['reaction', { message_id: 'target', emoji: '👍' }, { type: 'reaction', emoji: '👍' }],
  ['reaction', { message_id: 'target' }, { type: 'reaction', emoji: null }],
  ['revoke', { original_message_id: 'target' }, { type: 'deletion' }],
  ['edit', { original_message_id: 'target', message: { type: 'image', image: { caption: 'b' } } }, { text: 'b' }],
])('parses the amendment type=%s with %j', (type, content, expected) => {
  expect(parseMessage(type, content)).toMatchObject([{ ...expected, externalId: 'target' }]);
});

it.each([
  [{ id: 'target' }, 'target'],
  [{ forwarded: true }, undefined],
])('reads the quoted id from context=%j', (context, expected) => {
  expect(parseMessage('text', { body: 'هذا' }, { context })[0].content.quotedExternalId).toBe(expected);
});

it.each([
  [
    { wa_id: '962790000002', user_id: 'JO.2' },
    { externalId: 'JO.2', phone: '+962790000002' },
  ],
  [{ wa_id: '962790000002' }, { externalId: '962790000002', phone: '+962790000002' }],
  [{ user_id: 'JO.2' }, { externalId: 'JO.2', phone: '+962790000001' }],
])('parses the change notice %j', (system, newContact) => {
  expect(parseMessage('system', system)).toMatchObject([{ contact: { externalId: 'JO.1' }, newContact }]);
});

it.each([
  [{ messages: [{ from: HEADER.from }] }, ['messages.id: invalid_union']],
  [{ messages: [{ id: 'a' }] }, ['messages.from: missing']],
  [{ messages: [{ ...HEADER, type: 'edit' }] }, ['messages.edit: missing']],
  [{ messages: 'a' }, ['messages: invalid_type']],
  [{ metadata: null }, ['value.metadata: invalid_type']],
  [{ messages: [HEADER, { ...HEADER, group_id: 'group' }] }, []],
])('reports the issues of %j', (value, expected) => {
  const issues = [];
  parseValue(value, 'messages', (issue) => issues.push(issue));
  expect(issues).toEqual(expected);
});

it('ignores other system notices, group messages and other fields', () => {
  expect(parseMessage('system', {})).toEqual([]);
  expect(parseMessage('text', { body: 'a' }, { group_id: 'group' })).toEqual([]);
  expect(parseValue({ messages: [HEADER] }, 'history')).toEqual([]);
});

it('takes the customer of an echo from its recipient', () => {
  const events = parseValue({ message_echoes: [{ ...HEADER, to_user_id: 'JO.9' }] }, 'smb_message_echoes');
  expect(events).toMatchObject([{ type: 'echo', contact: { externalId: 'JO.9' } }]);
});

it('parses known statuses', () => {
  const status = { id: 'wamid.1', recipient_user_id: 'JO.1' };
  const statuses = [
    { ...status, status: 'played', biz_opaque_callback_data: 'reply' },
    { ...status, status: 'warning' },
    { ...status, status: 'failed', errors: [{ code: 131042 }] },
  ];
  expect(parseValue({ statuses })).toMatchObject([
    { deliveryState: 'seen', messageId: 'reply' },
    { deliveryState: 'failed', failureCode: 'account_restricted' },
  ]);
});
