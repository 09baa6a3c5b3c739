import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import * as z from 'zod';
// Loaded ahead, so that the lazy import does not count against the first test's timeout.
import 'openai';
import { createAiClient } from './ai-client';

vi.mock('firebase-functions/logger');

const BASE_URL = 'http://127.0.0.1:9/v1';
const server = setupServer();

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterEach(() => {
  server.resetHandlers();
  vi.restoreAllMocks();
});
afterAll(() => server.close());

function createResponse(message: object, finishReason = 'stop') {
  return HttpResponse.json({ choices: [{ message, finish_reason: finishReason }] });
}

async function requestCompletion(respond: () => Response | Promise<Response>, settings = {}) {
  const requests: Request[] = [];
  server.use(
    http.post(`${BASE_URL}/*`, ({ request }) => {
      requests.push(request.clone());
      return respond();
    }),
  );
  const client = createAiClient({
    AI_BASE_URL: BASE_URL,
    AI_API_KEY: 'test-key',
    AI_MODEL: 'test-model',
    AI_RESPONSE_FORMAT: 'json_schema',
    AI_TIMEOUT_SECONDS: 25,
    ...settings,
  });
  const completion = await client.requestCompletion({
    schemaName: 'customer_reply',
    schema: z.object({ reply: z.string() }),
    instructions: 'Instructions',
    userContent: 'Question',
  });
  return { completion, requests };
}

it('requests strict structured output and returns the validated object', async () => {
  const { completion, requests } = await requestCompletion(() => createResponse({ content: '{"reply":"نعم"}' }));
  expect(completion).toEqual({ outcome: 'completed', output: { reply: 'نعم' } });
  expect(requests[0]?.headers.get('authorization')).toBe('Bearer test-key');
  expect(await requests[0]?.json()).toEqual({
    model: 'test-model',
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: 'customer_reply',
        strict: true,
        schema: {
          type: 'object',
          properties: { reply: { type: 'string' } },
          required: ['reply'],
          additionalProperties: false,
        },
      },
    },
    messages: [
      { role: 'system', content: 'Instructions' },
      { role: 'user', content: 'Question' },
    ],
  });
});

it('moves the schema into the prompt when AI_RESPONSE_FORMAT is json_object', async () => {
  const respond = () => createResponse({ content: '{"reply":"نعم"}' });
  const { completion, requests } = await requestCompletion(respond, { AI_RESPONSE_FORMAT: 'json_object' });
  expect(completion).toEqual({ outcome: 'completed', output: { reply: 'نعم' } });
  expect(await requests[0]?.json()).toMatchObject({
    response_format: { type: 'json_object' },
    messages: [
      { content: expect.stringMatching(/JSON.*"required":\["reply"\].*Instructions$/s) },
      { content: 'Question' },
    ],
  });
});

it.each([
  ['status 429', 'rate_limited', () => new HttpResponse(null, { status: 429, headers: { 'retry-after': '3600' } })],
  ['a refusal', 'refused', () => createResponse({ content: null, refusal: 'No.' })],
  ['filtered content', 'refused', () => createResponse({ content: null }, 'content_filter')],
  ['truncated output that still parses', 'malformed', () => createResponse({ content: '{"reply":"ن"}' }, 'length')],
  ['output that is not JSON', 'malformed', () => createResponse({ content: 'نعم' })],
  ['output of another shape', 'malformed', () => createResponse({ content: '{"reply":1}' })],
  ['a body without choices', 'malformed', () => HttpResponse.json({ error: 'overloaded' })],
  ['an HTML page', 'malformed', () => HttpResponse.html('<h1>Gateway</h1>')],
])('reports %s as %s after one request', async (_description, outcome, respond) => {
  const { completion, requests } = await requestCompletion(respond);
  expect(completion).toEqual({ outcome });
  expect(requests).toHaveLength(1);
});

it.each([
  ['status 400', 'invalid_request', () => new HttpResponse(null, { status: 400 })],
  ['status 401', 'invalid_key', () => new HttpResponse(null, { status: 401 })],
  ['status 404', 'unknown_model', () => new HttpResponse(null, { status: 404 })],
  ['no quota', 'no_credit', () => HttpResponse.json({ error: { code: 'insufficient_quota' } }, { status: 429 })],
  ['status 500', 'service_error', () => new HttpResponse(null, { status: 500 })],
  ['a dropped connection', 'unreachable', () => HttpResponse.error()],
  ['a redirect', 'unreachable', () => HttpResponse.redirect(`${BASE_URL}/elsewhere`, 307)],
])('names the cause of %s as %s after one request', async (_description, failureCause, respond) => {
  const { completion, requests } = await requestCompletion(respond);
  expect(completion).toEqual({ outcome: 'failed', failureCause });
  expect(requests).toHaveLength(1);
});

it('sends AI_REASONING_EFFORT when it is set', async () => {
  const { requests } = await requestCompletion(() => createResponse({ content: '{}' }), { AI_REASONING_EFFORT: 'low' });
  expect(await requests[0]?.json()).toMatchObject({ reasoning_effort: 'low' });
});

it('times out after AI_TIMEOUT_SECONDS', async () => {
  const controller = new AbortController();
  const createTimeoutSignal = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
  const { completion } = await requestCompletion(async () => {
    controller.abort();
    await delay('infinite');
    return HttpResponse.error();
  });
  expect(createTimeoutSignal).toHaveBeenCalledWith(25_000);
  expect(completion).toEqual({ outcome: 'timeout' });
});
