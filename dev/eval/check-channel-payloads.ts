import { createDependencies } from '@tafaddal/functions/src/create-dependencies';
import { channelWebhook } from '@tafaddal/functions/src/features/channels/channel-webhook';
import { HANDLERS } from '@tafaddal/functions/src/handlers';
import type { Dependencies } from '@tafaddal/functions/src/infrastructure/dependencies';
import { CONVERSATIONS, MESSAGES } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { countDocuments, readQuery } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getCollection, getCollectionGroup } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { runOperation } from '@tafaddal/functions/src/infrastructure/operations/run-operation';
import express from 'express';
import { createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import { runMain } from '../../scripts/run-main';
import { type FakeGraphApi, postWebhook, startFakeGraphApi } from '../fakes/graph/graph-api';
import { startHttpServer } from '../http-server';
import { getAdminEnvironment, startEmulators } from '../launcher/emulators';
import { ServiceGroup } from '../launcher/service-group';
import { getPortOffset } from '../port-offset';
import { getPorts } from '../ports';
import { seedUser } from '../seed/seed-user';
import { createDevSettings } from '../settings';
import { readJsonFile, resolveDataDirectory } from './dataset';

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
  const caller = { userId: 'owner', clientIp: 'unknown' };
  const callOperation = (name: string, input: object): Promise<unknown> =>
    runOperation(dependencies, HANDLERS.operations, { ...caller, name, data: { ...input, projectId: 'shop' } });

  await seedUser(dependencies.db, caller.userId, { email: 'owner@tafaddal.test', displayName: 'Owner', locale: 'ar' });
  const hours = [{ day: 0, open: '09:00', close: '17:00' }];
  await callOperation('createProject', { name: 'Payload check', type: 'shop', timezone: 'Asia/Riyadh', hours });
  for (const account of ACCOUNTS) {
    await callOperation('connectChannel', graphApi.createAccount(account.kind, { ...account, appSecret: APP_SECRET }));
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
  const webhook = { body, signature: `sha256=${createHmac('sha256', APP_SECRET).update(body).digest('hex')}` };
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
  const portOffset = getPortOffset('server');
  Object.assign(process.env, getAdminEnvironment(portOffset));
  const dependencies = createDependencies(createDevSettings(portOffset));
  const app = express().use(express.raw({ type: '*/*', limit: '32mb' }), (request, response) =>
    channelWebhook.handle(dependencies, Object.assign(request, { rawBody: request.body }), response),
  );

  const services = new ServiceGroup();
  const failures: string[] = [];
  try {
    await services.add(startEmulators({ portOffset, only: ['firestore'] }));
    const { url } = await services.add(startHttpServer(app));
    await connectAccounts(dependencies, await services.add(startFakeGraphApi({ port: getPorts(portOffset).graphApi })));
    for (const [fileName, expectation] of cases) {
      const body = readFileSync(path.join(dataDirectory, fileName), 'utf8');
      await checkPayload(dependencies, url, body, expectation).catch((error: Error) =>
        failures.push(`FAIL ${fileName}: ${error.message}`),
      );
    }
  } finally {
    await services.stop();
  }
  const summary = `${cases.length - failures.length} of ${cases.length} bodies pass`;
  if (failures.length > 0) throw new Error([...failures, summary].join('\n'));
  console.log(summary);
});
