import { channelWebhook } from '@tafaddal/functions/src/features/meta-webhook/channel-webhook';
import type { Dependencies } from '@tafaddal/functions/src/infrastructure/dependencies';
import { CONVERSATIONS, MESSAGES } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { countDocuments, readQuery } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getCollection, getCollectionGroup } from '@tafaddal/functions/src/infrastructure/firestore/references';
import express from 'express';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import { runMain } from '../../scripts/run-main';
import { callOperation } from '../call-operation';
import { type FakeGraphApi, postWebhook, startFakeGraphApi } from '../fakes/graph/graph-api';
import { signWebhookBody } from '../fakes/graph/webhook-payloads';
import { startHttpServer } from '../http-server';
import { getPortOffset } from '../port-offset';
import { getPorts } from '../ports';
import { readJsonFile, resolveDataDirectory } from './dataset';
import { OWNER_ID, PROJECT_ID, runProjectCheck } from './run-project-check';

const APP_SECRET = 'payload-check-secret';

/** The accounts to which the bodies are addressed. */
const ACCOUNTS = [
  { kind: 'whatsapp', externalId: '100000000000001', businessAccountId: '110000000000001' },
  { kind: 'messenger', externalId: '200000000000001' },
  { kind: 'instagram', externalId: '17840000000000001' },
] as const;

const expectationSchema = z.object({
  event: z.string(),
  customerExternalId: z.string().nullable(),
  messageCount: z.number(),
  text: z.string().nullable(),
});

async function connectAccounts(dependencies: Dependencies, graphApi: FakeGraphApi): Promise<void> {
  for (const fields of ACCOUNTS) {
    const account = graphApi.createAccount(fields.kind, { ...fields, appSecret: APP_SECRET });
    await callOperation(dependencies, OWNER_ID, 'connectChannel', { ...account, projectId: PROJECT_ID });
  }
}

/** Posts `body` twice, and throws unless exactly the expected messages were stored. */
async function checkPayload(
  { db }: Dependencies,
  webhookUrl: string,
  body: string,
  { event, customerExternalId, messageCount, text }: z.infer<typeof expectationSchema>,
): Promise<void> {
  const countMessages = (): Promise<number> => countDocuments(getCollectionGroup(db, MESSAGES));
  const previousCount = await countMessages();
  const webhook = signWebhookBody(body, APP_SECRET);
  await postWebhook(webhookUrl, webhook);
  await postWebhook(webhookUrl, webhook);

  const conversations = getCollectionGroup(db, CONVERSATIONS).where('customerExternalId', '==', customerExternalId);
  const [conversation] = await readQuery(conversations);
  const messages = conversation ? await readQuery(getCollection(conversation.ref, MESSAGES).orderBy('sentAt')) : [];
  const customerMessages = messages.filter(({ sender }) => sender === 'customer');
  const expected = { messageCount, text, totalCount: messageCount + (event === 'echo' ? 1 : 0) };
  const actual = {
    messageCount: customerMessages.length,
    text: text === null ? null : customerMessages.at(-1)?.text,
    totalCount: (await countMessages()) - previousCount,
  };
  if (!isDeepStrictEqual(actual, expected)) {
    throw new Error(`expected=${JSON.stringify(expected)} actual=${JSON.stringify(actual)}`);
  }
}

// No task runs, so no URL in a body is fetched.
runMain(async () => {
  const dataDirectory = resolveDataDirectory(process.argv[2], 'eval:channel-payloads');
  const cases = Object.entries(readJsonFile(dataDirectory, 'expected.json', z.record(z.string(), expectationSchema)));
  await runProjectCheck(cases.length, async (dependencies, services) => {
    const app = express().use(express.raw({ type: '*/*', limit: '32mb' }), (request, response) =>
      channelWebhook.handle(dependencies, Object.assign(request, { rawBody: request.body }), response),
    );
    const { url } = await services.add(startHttpServer(app));
    const port = getPorts(getPortOffset('server')).graphApi;
    await connectAccounts(dependencies, await services.add(startFakeGraphApi({ port })));

    const failures: string[] = [];
    for (const [fileName, expectation] of cases) {
      const body = readFileSync(path.join(dataDirectory, fileName), 'utf8');
      await checkPayload(dependencies, url, body, expectation).catch((error: Error) =>
        failures.push(`FAIL ${fileName}: ${error.message}`),
      );
    }
    return failures;
  });
});
