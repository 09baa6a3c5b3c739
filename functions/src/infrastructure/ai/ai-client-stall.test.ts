import { once } from 'node:events';
import { createServer } from 'node:http';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import 'openai';
import { expect, it, onTestFinished } from 'vitest';
import * as z from 'zod';
import { createAiClient } from './ai-client';

it('times out a response that stalls after its headers, despite garbage collection', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const collectionTimer = setInterval(() => collectGarbage(), 200);
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'content-type': 'application/json' }).write('{');
  }).listen(0, '127.0.0.1');
  onTestFinished(() => {
    clearInterval(collectionTimer);
    server.close().closeAllConnections();
  });
  await once(server, 'listening');

  const completion = await createAiClient({
    AI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
    AI_API_KEY: 'test-key',
    AI_MODEL: 'test-model',
    AI_RESPONSE_FORMAT: 'json_schema',
    AI_TIMEOUT_SECONDS: 1,
  }).requestCompletion({ schemaName: 'customer_reply', schema: z.object({}), instructions: '', userContent: '' });
  expect(completion).toEqual({ outcome: 'timeout' });
});
