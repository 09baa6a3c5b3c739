import { createFakeSubscription } from '@tafaddal/dev/fakes/push-subscription';
import { DAY_MS, LIMITS } from '@tafaddal/domain';
import { createWebPushGateway } from '@tafaddal/functions/src/infrastructure/push/web-push-gateway';
import { isLoopbackUrl } from '@tafaddal/functions/src/infrastructure/settings';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { getOutcome } from '../../support/expect-refusal';
import { startPushDevice } from '../../support/push-device';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject, createTestUser } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const { publicKey, privateKey } = generateVAPIDKeys();
const server = await startTestServer({ VAPID_PUBLIC_KEY: publicKey, VAPID_PRIVATE_KEY: privateKey });
const { dependencies } = server;
let user;

beforeEach(async () => {
  dependencies.pushGateway = createWebPushGateway(dependencies.db, dependencies.settings, isLoopbackUrl);
  user = await createTestUser(server);
});

async function subscribeDevice(subscriber = user) {
  const device = await startPushDevice();
  onTestFinished(device.stop);
  await subscriber.call('savePushSubscription', device.subscription);
  return device;
}

async function listEndpoints() {
  const { docs } = await server.db.collection('pushSubscriptions').where('userId', '==', user.id).get();
  return docs.map((snapshot) => snapshot.get('endpoint'));
}

async function verifyVapidToken(authorization: string) {
  const [, header, claims, signature] = new RegExp(`^vapid t=(.+)\\.(.+)\\.(.+), k=${publicKey}$`).exec(authorization);
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(publicKey, 'base64url'), algorithm, false, ['verify']);
  const signedBytes = Buffer.from(`${header}.${claims}`);
  expect(await crypto.subtle.verify(algorithm, key, Buffer.from(signature, 'base64url'), signedBytes)).toBe(true);
  return JSON.parse(Buffer.from(claims, 'base64url').toString());
}

it('sends a handover to each device, signed, encrypted and without the message text', async () => {
  const project = await createTestProject(server);
  const devices = [await subscribeDevice(project.owner), await subscribeDevice(project.owner)];
  const channel = await connectTestChannel(server, project);
  const { conversationId } = await channel.startConversation('عندي سؤال خاص', { name: 'نورة' });
  await server.runTasks();

  for (const { requests, url } of devices) {
    expect(requests.map(({ text }) => JSON.parse(text))).toEqual([
      {
        projectId: project.id,
        conversationId,
        priority: 'normal',
        title: 'عميل يحتاج إلى موظف · متجر الياسمين',
        body: 'نورة',
      },
    ]);
    const [{ headers }] = requests;
    expect(headers).toMatchObject({
      'content-encoding': 'aes128gcm',
      ttl: '14400',
      urgency: 'high',
      topic: expect.stringMatching(/^\w{32}$/),
    });
    expect(await verifyVapidToken(headers.authorization)).toMatchObject({ aud: url, sub: 'https://app.example.com' });
  }
});

it.each([
  [404, 0],
  [410, 0],
  [500, 1],
  [307, 1],
])('reports status %i after one request, and keeps %i subscriptions', async (status, expectedCount) => {
  const device = Object.assign(await subscribeDevice(), { status });
  expect(await getOutcome(user.call('sendTestNotification'))).toBe('push_unavailable');
  expect([device.requests.length, (await listEndpoints()).length]).toEqual([1, expectedCount]);
});

it('neither stores nor contacts an endpoint outside the known push hosts', async () => {
  const device = await subscribeDevice();
  dependencies.pushGateway = createWebPushGateway(dependencies.db, dependencies.settings);
  expect(await getOutcome(user.call('savePushSubscription', device.subscription))).toBe('push_service_unsupported');
  expect(await getOutcome(user.call('sendTestNotification'))).toBe('push_unavailable');
  expect(device.requests).toEqual([]);
});

it('is off without a public key', async () => {
  expect(await user.call('getPushPublicKey')).toEqual({ publicKey });
  dependencies.pushGateway = createWebPushGateway(dependencies.db, { ...dependencies.settings, VAPID_PUBLIC_KEY: '' });
  expect(await user.call('getPushPublicKey')).toEqual({ publicKey: null });
});

it('stops sending to a device that signs out or that another user takes over', async () => {
  const devices = [await subscribeDevice(), await subscribeDevice(), await subscribeDevice()];
  await server.call('deletePushSubscription', devices[0].subscription);
  await (await createTestUser(server)).call('savePushSubscription', devices[1].subscription);
  await user.call('sendTestNotification');
  expect(devices.map(({ requests }) => requests.length)).toEqual([0, 0, 1]);
});

it('evicts the least recently saved device at the limit, and all devices with the account', async () => {
  for (let index = 0; index <= LIMITS.pushDevicesPerUser; index++) {
    await user.call('savePushSubscription', createFakeSubscription(`device-${index}`));
    server.clock.advance(1);
  }
  expect(await listEndpoints()).toHaveLength(LIMITS.pushDevicesPerUser);
  expect(await listEndpoints()).not.toContain(createFakeSubscription('device-0').endpoint);

  await user.call('deleteAccount');
  server.clock.advance(8 * DAY_MS);
  await server.runJob('purgeDeletedAccounts');
  expect(await listEndpoints()).toEqual([]);
});
