import { CHANNEL_CAPABILITIES } from '@tafaddal/domain';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { createChannelAdapters } from './channel-adapters';

const GRAPH_URL = 'https://graph.example/v1.0';
const INSTAGRAM_URL = 'https://instagram.example/v1.0';
const CREDENTIALS = { externalId: '10', accountId: '20', accessToken: 'token', appSecret: 'secret' };
const TEXT_PART = { type: 'text', text: 'أهلاً' };
const PHOTO_PART = {
  type: 'media',
  mediaType: 'image',
  file: { readBytes: async () => Buffer.from('png'), mime: 'image/png' },
};

const adapters = createChannelAdapters({ META_GRAPH_URL: GRAPH_URL, INSTAGRAM_GRAPH_URL: INSTAGRAM_URL });
const server = setupServer();
beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterEach(() => server.resetHandlers());
afterAll(() => server.close());

/** Returns the requests that reach `url`. */
function mockEndpoint(url, body, status = 200) {
  const requests = [];
  server.use(
    http.all(url, ({ request }) => {
      requests.push(request.clone());
      return HttpResponse.json(body, { status });
    }),
  );
  return requests;
}

const sendPart = (kind, part, customerExternalId = '962790000001') =>
  adapters[kind].sendPart(CREDENTIALS, {
    customerExternalId,
    part,
    receiptAddress: { messageId: 'reply', conversationId: 'conversation', recipientId: 'JO.1' },
  });

it.each(Object.entries(adapters))('implements the optional capabilities of %s', (kind, adapter) => {
  expect(CHANNEL_CAPABILITIES[kind]).toMatchObject({
    hasTemplates: 'listTemplates' in adapter,
    hasProfileLookup: 'fetchProfileName' in adapter,
  });
});

describe('sendPart', () => {
  const whatsAppBody = {
    messaging_product: 'whatsapp',
    type: 'text',
    text: { body: 'أهلاً' },
    biz_opaque_callback_data: 'reply conversation JO.1',
  };
  const instagramBody = { recipient: { id: '7' }, message: { text: 'أهلاً' } };

  it.each([
    ['whatsapp', '962790000001', GRAPH_URL, { ...whatsAppBody, to: '+962790000001' }],
    ['whatsapp', 'JO.1', GRAPH_URL, { ...whatsAppBody, recipient: 'JO.1' }],
    ['messenger', '7', GRAPH_URL, { ...instagramBody, messaging_type: 'RESPONSE' }],
    ['instagram', '7', INSTAGRAM_URL, instagramBody],
  ])('sends text on %s to %s', async (kind, customerExternalId, baseUrl, expectedBody) => {
    const requests = mockEndpoint(`${baseUrl}/10/messages`, { messages: [{ id: 'sent' }], message_id: 'sent' });
    expect(await sendPart(kind, TEXT_PART, customerExternalId)).toBe('sent');
    expect(requests[0].headers.get('authorization')).toBe('Bearer token');
    expect(await requests[0].json()).toEqual(expectedBody);
  });

  it.each([
    ['whatsapp', 'media', 'file', { type: 'image', image: { id: '5' } }],
    ['messenger', 'message_attachments', 'filedata', { message: { attachment: { payload: { attachment_id: '5' } } } }],
  ])('uploads a photo on %s and sends its id', async (kind, uploadPath, fieldName, expectedBody) => {
    const uploads = mockEndpoint(`${GRAPH_URL}/10/${uploadPath}`, { id: '5', attachment_id: '5' });
    const sends = mockEndpoint(`${GRAPH_URL}/10/messages`, { messages: [{ id: 'sent' }], message_id: 'sent' });
    await sendPart(kind, PHOTO_PART);
    expect(await (await uploads[0].formData()).get(fieldName).text()).toBe('png');
    expect(await sends[0].json()).toMatchObject(expectedBody);
  });

  it.each([
    [400, { code: 131056 }, 'rate_limited'],
    [429, undefined, 'rate_limited'],
    [403, { code: 10 }, 'token_expired'],
    [400, { code: 10, error_subcode: 2018065 }, 'window_closed'],
    [400, { code: 10, error_subcode: 2018300 }, 'thread_owned_by_other_app'],
    [400, { code: 200, error_subcode: 2018028 }, 'app_not_reviewed'],
    [400, { code: 10, error_subcode: 7 }, 'rejected'],
    [400, { code: 200, error_subcode: 7 }, 'rejected'],
    [400, { code: 1, error_subcode: 1357046 }, 'outcome_unknown'],
    [500, { code: 2 }, 'outcome_unknown'],
    [500, undefined, 'outcome_unknown'],
    [503, { code: 2 }, 'provider_unavailable'],
    [401, { code: 190, error_subcode: 463 }, 'token_expired'],
    [403, { code: 230 }, 'token_expired'],
    [400, { code: 10, error_subcode: 2018278 }, 'window_closed'],
    [400, { code: 200, error_subcode: 1545041 }, 'customer_unreachable'],
    [400, { code: 131031 }, 'account_restricted'],
    [400, { code: 133010 }, 'number_not_registered'],
    [400, { code: 100 }, 'rejected'],
    [503, undefined, 'provider_unavailable'],
    [504, undefined, 'outcome_unknown'],
    [200, undefined, 'outcome_unknown'],
  ])('classifies status=%i with error=%j as %s', async (status, error, failureCode) => {
    mockEndpoint(`${GRAPH_URL}/10/messages`, { error }, status);
    await expect(sendPart('whatsapp', TEXT_PART)).rejects.toMatchObject({ failureCode });
  });

  it('treats a network error as retryable for an upload but not for a send', async () => {
    server.use(http.all('*', () => HttpResponse.error()));
    await expect(sendPart('whatsapp', PHOTO_PART)).rejects.toMatchObject({ failureCode: 'provider_unavailable' });
    await expect(sendPart('whatsapp', TEXT_PART)).rejects.toMatchObject({ failureCode: 'outcome_unknown' });
  });
});

describe('connect', () => {
  it('finds a WhatsApp number on a later page', async () => {
    server.use(
      http.get(`${GRAPH_URL}/20/phone_numbers`, ({ request }) =>
        HttpResponse.json(
          new URL(request.url).searchParams.get('after') === 'cursor'
            ? { data: [{ id: '10', verified_name: 'المتجر' }] }
            : { data: [{ id: '11' }], paging: { next: 'unused', cursors: { after: 'cursor' } } },
        ),
      ),
    );
    mockEndpoint(`${GRAPH_URL}/20/subscribed_apps`, { success: true });
    expect(await adapters.whatsapp.connect(CREDENTIALS)).toEqual({ accountName: 'المتجر' });
  });

  it('sends the proof of appSecret and keeps the token out of its error', async () => {
    const requests = mockEndpoint(
      `${GRAPH_URL}/10/subscribed_apps`,
      { error: { code: 190, message: 'Malformed token' } },
      400,
    );
    await expect(adapters.messenger.connect(CREDENTIALS)).rejects.toMatchObject({
      message: 'Graph API path=10/subscribed_apps returned status=400, code=190, subcode=undefined',
    });
    expect(new URL(requests[0].url).searchParams.get('appsecret_proof')).toBe(
      'e941110e3d2bfe82621f0e3e1434730d7305d106c5f68c87165d0b27a4611a4a',
    );
  });
});

it('omits templates that need more than positional body parameters', async () => {
  const createTemplate = (name, text, ...components) => ({
    name,
    language: 'ar',
    status: 'APPROVED',
    components: [{ type: 'BODY', text }, ...components],
  });
  mockEndpoint(`${GRAPH_URL}/20/message_templates`, {
    data: [
      createTemplate(
        'plain',
        '{{1}} {{2}} {{1}}',
        { type: 'FOOTER', text: 'شكراً' },
        { type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY', text: 'نعم' }] },
      ),
      createTemplate('named', '{{first_name}}'),
      createTemplate('image', 'عرض', { type: 'HEADER', format: 'IMAGE' }),
      createTemplate('carousel', 'عرض', { type: 'CAROUSEL', cards: [] }),
      ...['COPY_CODE', 'MPM'].map((type) => createTemplate(type, 'عرض', { type: 'BUTTONS', buttons: [{ type }] })),
    ],
  });
  expect(await adapters.whatsapp.listTemplates(CREDENTIALS)).toEqual([
    { name: 'plain', language: 'ar', body: '{{1}} {{2}} {{1}}', parameterCount: 2 },
  ]);
});

it('reports expired WhatsApp media as unavailable, and rejects during an outage', async () => {
  mockEndpoint(`${GRAPH_URL}/5`, { error: { code: 100 } }, 400);
  mockEndpoint(`${GRAPH_URL}/6`, {}, 502);
  expect(await adapters.whatsapp.downloadMedia(CREDENTIALS, '5')).toEqual({ state: 'unavailable' });
  await expect(adapters.whatsapp.downloadMedia(CREDENTIALS, '6')).rejects.toMatchObject({ isRetryable: true });
});
