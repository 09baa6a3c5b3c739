import { expect, it } from 'vitest';
import { parseMessengerEntry } from './parse-messenger-entry';

const url = 'https://cdn.example/a%20b.pdf';

function parseEvent(fields) {
  const event = { sender: { id: '2' }, recipient: { id: '1' }, timestamp: 1000, ...fields };
  return parseMessengerEntry({ id: '1', messaging: [event] }, new Date(0))[0].events;
}

it.each([
  ['image', { url }, { contentType: 'image', media: [{ source: url, mime: 'image/*' }] }],
  ['image', { url, sticker_id: 1 }, { contentType: 'sticker' }],
  ['file', { url }, { contentType: 'document', media: [{ fileName: 'a b.pdf' }] }],
  ['video', null, { contentType: 'video', media: [] }],
  ['audio', { url: 'data:audio/ogg,' }, { contentType: 'audio', media: [] }],
  ['location', { coordinates: { lat: 1.5, long: 2 } }, { location: { latitude: 1.5, longitude: 2, label: null } }],
  ['ig_reel', { url, title: 'جديد' }, { contentType: 'share', linkPreview: { url, title: 'جديد' } }],
  ['template', { product: { elements: [{ title: 'شاي' }] } }, { contentType: 'share', text: 'شاي' }],
  ['ephemeral', undefined, { contentType: 'unsupported' }],
  ['future_type', { url }, { contentType: 'unsupported', media: [] }],
])('parses an attachment of type=%s with %j', (type, payload, content) => {
  expect(parseEvent({ message: { mid: 'm', attachments: [{ type, payload }] } })).toMatchObject([{ content }]);
});

it('links a story and does not copy its media', () => {
  const [{ content }] = parseEvent({
    message: { mid: 'm', attachments: [{ type: 'story_mention', payload: { url } }] },
  });
  expect(content).toEqual({ contentType: 'story', text: '', linkPreview: { url, title: 'cdn.example', image: null } });
});

it.each([
  [
    'a typed link',
    { message: { mid: 'm', text: url, attachments: [{ type: 'fallback' }] } },
    [{ content: { contentType: 'text' } }],
  ],
  [
    'a story reply',
    { message: { mid: 'm', text: 'a', reply_to: { story: {} } } },
    [{ content: { contentType: 'story', text: 'a' } }],
  ],
  [
    'a quoted reply',
    { message: { mid: 'm', text: 'a', reply_to: { mid: 'n' } } },
    [{ content: { contentType: 'text', quotedExternalId: 'n' } }],
  ],
  [
    'a postback without mid',
    { postback: { title: 'ابدأ' } },
    [{ externalId: 'postback.1000', content: { text: 'ابدأ' } }],
  ],
  [
    'an echo',
    { sender: { id: '1' }, recipient: { id: '2' }, message: { mid: 'm', is_echo: true } },
    [{ type: 'echo', contact: { externalId: '2' } }],
  ],
  ['a read receipt', { read: { mid: 'm' } }, [{ type: 'receipt', externalId: 'm', deliveryState: 'seen' }]],
  ['a watermark', { delivery: { watermark: 900 } }, [{ deliveryState: 'delivered', occurredAt: new Date(900) }]],
  ['a bare referral', { referral: { ref: 'a' } }, []],
  ['an event without sender', { sender: undefined, message: { mid: 'm' } }, []],
])('parses %s', (_description, fields, expected) => {
  expect(parseEvent(fields)).toMatchObject(expected);
});
