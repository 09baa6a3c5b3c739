import { startStack, type Stack } from '@tafaddal/dev/launcher/stack';
import { BUILD_DIRECTORY } from '@tafaddal/dev/paths';
import { getPortOffset } from '@tafaddal/dev/port-offset';
import { getFakeServiceSettings } from '@tafaddal/dev/settings';
import { SECRET_NAMES } from '@tafaddal/functions/src/infrastructure/settings';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { bundleFunctions, PRODUCTION_FUNCTIONS_BUILD } from '../../scripts/bundle-functions';

const TIMEOUT_MS = 300_000;
const POLL_OPTIONS = { timeout: 60_000, interval: 200 };
const HOURS_ANSWER = 'نفتح من 9 صباحاً حتى 5 مساءً.';

let stack: Stack;
const logLines: string[] = [];

// `startStack` points the environment at its own emulators, and this worker runs further files.
const sharedEnvironment = { ...process.env };
afterAll(() => void Object.assign(process.env, sharedEnvironment));

/** Writes the two files from which the Functions emulator reads a deployment's settings and secrets. */
async function writeSettingsFiles(outputDirectory: string, settings: Record<string, string>) {
  const formatSettings = (names: string[]) => names.map((name) => `${name}="${settings[name]}"\n`).join('');
  const plainNames = Object.keys(settings).filter((name) => !SECRET_NAMES.includes(name));
  await writeFile(path.join(outputDirectory, '.env.local'), formatSettings(plainNames));
  await writeFile(path.join(outputDirectory, '.secret.local'), formatSettings(SECRET_NAMES));
}

beforeAll(async () => {
  const portOffset = getPortOffset('production');
  // A separate directory keeps these settings out of the deployable build/functions.
  const outputDirectory = path.join(BUILD_DIRECTORY, 'functions-production-test');
  await bundleFunctions({ ...PRODUCTION_FUNCTIONS_BUILD, outputDirectory });
  await writeSettingsFiles(outputDirectory, getFakeServiceSettings(portOffset));
  stack = await startStack({
    portOffset,
    functionsSource: outputDirectory,
    onOutputLine: (line) => logLines.push(line),
  });
  return () => stack.stop();
}, TIMEOUT_MS);

it(
  'runs the main flow on the production functions build, and logs no message, code or secret',
  { timeout: TIMEOUT_MS },
  async () => {
    const { smtpServer, graphApi, aiService } = stack.fakes;
    const email = 'owner@example.com';
    await stack.callOperation('requestCode', { email });
    const code = smtpServer.getLatestCode(email);
    const { token } = await stack.callOperation('verifyCode', { email, code });
    const { idToken } = await stack.signInWithCustomToken(token);

    const hours = [{ day: 0, open: '09:00', close: '17:00' }];
    const projectInput = { name: 'Demo Clinic', type: 'clinic' as const, timezone: 'Asia/Amman', hours };
    const { projectId } = await stack.callOperation('createProject', projectInput, idToken);
    const callOperation = (name, input = {}) => stack.callOperation(name, { projectId, ...input }, idToken);
    await callOperation('grantAiConsent', await callOperation('getAiDisclosure'));
    await callOperation('saveFaqEntry', { question: 'ما هي ساعات العمل؟', answer: HOURS_ANSWER });

    const account = graphApi.createAccount('whatsapp');
    const { channelId, webhookUrl, verifyToken } = await callOperation('connectChannel', account);
    const handshake = new URLSearchParams({
      'hub.mode': 'subscribe',
      'hub.verify_token': verifyToken,
      'hub.challenge': '42',
    });
    expect(await (await fetch(`${webhookUrl}?${handshake}`)).text()).toBe('42');
    await callOperation('setChannelAssistant', { channelId, enabled: true });

    const customer = graphApi.createCustomer(account);
    const listReplies = () => graphApi.sentMessages.map(({ text }) => text);
    await graphApi.sendCustomerMessage(customer, 'ما هي ساعات العمل؟');
    await expect.poll(listReplies, POLL_OPTIONS).toEqual([`*ما هي ساعات العمل؟*\n${HOURS_ANSWER}`]);
    const [conversationRef] = await stack.db.collection(`projects/${projectId}/conversations`).listDocuments();
    expect((await conversationRef.get()).get('status')).toBe('bot');

    await graphApi.sendCustomerMessage(customer, 'أريد التحدث مع موظف');
    await expect.poll(listReplies, POLL_OPTIONS).toHaveLength(2);
    expect((await conversationRef.get()).data()).toMatchObject({
      status: 'waiting',
      handoverReason: 'customer_request',
    });

    await callOperation('sendMessage', {
      conversationId: conversationRef.id,
      messageId: 'reply',
      text: 'أهلاً، معك هبة.',
    });
    await expect.poll(() => listReplies()[2], POLL_OPTIONS).toBe('أهلاً، معك هبة.');
    await graphApi.markRead(customer);
    const replyRef = conversationRef.collection('messages').doc('reply');
    await expect.poll(async () => (await replyRef.get()).get('deliveryState'), POLL_OPTIONS).toBe('seen');
    expect((await conversationRef.get()).get('status')).toBe('assigned');
    expect(aiService.requests).toHaveLength(1);

    // The emulator prints durations with six decimals, which could equal the code.
    const log = logLines.join('\n').replaceAll(/[\d.]+ms/g, '');
    expect(log).toContain('channelWebhook');
    expect(log).not.toMatch(/\p{Script=Arabic}/u);
    for (const secret of [code, email, idToken, verifyToken, account.accessToken, account.appSecret]) {
      expect(log).not.toContain(secret);
    }
  },
);
