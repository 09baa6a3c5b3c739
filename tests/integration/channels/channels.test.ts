import { DAY_MS, getChannelStatus } from '@tafaddal/domain';
import { decryptCredentials } from '@tafaddal/functions/src/shared/channel-routes';
import { describe, expect, it } from 'vitest';
import { enableAssistant, grantConsent, outdateConsent } from '../../support/assistant-project';
import { expectRefusal } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { graphApi, clock } = server;

describe('connectChannel', () => {
  it.each([
    ['whatsapp', 'رقمنا'],
    ['messenger', 'صفحتنا'],
    ['instagram', 'our.business'],
  ])('subscribes a %s account and keeps its secrets out of readable documents', async (kind, name) => {
    const project = await createTestProject(server);
    const channel = await connectTestChannel(server, project, kind);

    const channels = await project.listDocuments('channels');
    const auditEvents = await project.listDocuments('auditEvents');
    expect(channel.webhookUrl).toBe(`${server.url}/channelWebhook`);
    expect(channels).toMatchObject([{ kind, name, connected: true, assistantEnabled: false, firstEventAt: null }]);
    expect(auditEvents).toContainEqual(expect.objectContaining({ type: 'channel_connected', subjectLabel: name }));
    const { businessAccountId, externalId } = channel.account;
    expect(graphApi.requests).toContainEqual(
      expect.objectContaining({ method: 'POST', path: `/${businessAccountId ?? externalId}/subscribed_apps` }),
    );
    const setup = await project.owner.call('getChannelSetup', { channelId: channel.id });
    const readableJson = JSON.stringify([channels, auditEvents, setup]);
    expect(readableJson).not.toContain(channel.account.accessToken);
    expect(readableJson).not.toContain(channel.account.appSecret);
  });

  it('gives two numbers with one account name different names', async () => {
    const project = await createTestProject(server);
    await connectTestChannel(server, project, 'whatsapp');
    await connectTestChannel(server, project, 'whatsapp');
    expect((await project.listDocuments('channels')).map(({ name }) => name).sort()).toEqual(['رقمنا', 'رقمنا 2']);
  });

  it.each([
    ['an invalid accessToken', 'whatsapp', { accessToken: 'invalid' }, 'channel_credentials_invalid'],
    ['a number outside the business account', 'whatsapp', { externalId: '123' }, 'channel_credentials_invalid'],
    ['the token of another Page', 'messenger', { externalId: '123' }, 'channel_credentials_invalid'],
    ['the token of another Instagram account', 'instagram', { externalId: '123' }, 'channel_credentials_invalid'],
    ['a missing businessAccountId', 'whatsapp', { businessAccountId: undefined }, 'invalid_input'],
    ['a missing appSecret', 'messenger', { appSecret: undefined }, 'invalid_input'],
  ])('refuses %s and saves nothing', async (_description, kind, overrides, reason) => {
    const project = await createTestProject(server);
    await expectRefusal(
      project.owner.call('connectChannel', { ...graphApi.createAccount(kind), ...overrides }),
      reason,
    );
    expect(await project.listDocuments('channels')).toEqual([]);
  });

  it('accepts a Messenger token that may not read its Page', async () => {
    const project = await createTestProject(server);
    await project.owner.call('connectChannel', graphApi.createAccount('messenger', {}, { lacksPageRead: true }));
    expect(await project.listDocuments('channels')).toMatchObject([{ name: 'متجر الياسمين', connected: true }]);
  });

  it('distinguishes an outage of the provider from invalid credentials', async () => {
    const { owner } = await createTestProject(server);
    graphApi.requestScript.enqueueResponse({ status: 503 }, { containing: '/subscribed_apps' });
    await expectRefusal(
      owner.call('connectChannel', graphApi.createAccount('whatsapp')),
      'channel_provider_unavailable',
    );
  });

  it('accepts an externalId in Arabic-Indic digits and a token with surrounding spaces', async () => {
    const project = await createTestProject(server);
    const account = graphApi.createAccount('messenger', { externalId: '4071' });
    await project.owner.call('connectChannel', {
      ...account,
      externalId: ' ٤٠ ٧١',
      accessToken: ` ${account.accessToken}\n`,
    });
    expect(await project.listDocuments('channels')).toMatchObject([{ externalId: '4071' }]);
  });

  it('refuses an account of another project until that project disconnects it', async () => {
    const [first, second] = [await createTestProject(server), await createTestProject(server)];
    const channel = await connectTestChannel(server, first);
    await expectRefusal(second.owner.call('connectChannel', channel.account), 'channel_already_connected');

    await first.owner.call('disconnectChannel', { channelId: channel.id });
    await second.owner.call('connectChannel', channel.account);
    await first.owner.call('disconnectChannel', { channelId: channel.id });
    await channel.createCustomer().sendMessage('مرحبا');
    expect(await first.listDocuments('conversations')).toHaveLength(0);
    expect(await second.listDocuments('conversations')).toHaveLength(1);
  });

  it('clears lastError and keeps the history on a reconnection', async () => {
    const project = await createTestProject(server);
    const channel = await connectTestChannel(server, project);
    const { conversationId, customer } = await channel.startConversation();
    const reply = { conversationId, messageId: 'reply', text: 'أهلاً' };
    graphApi.expireTokens(channel.account);
    await project.owner.call('sendMessage', reply);
    expect(await project.listDocuments('channels')).toMatchObject([{ lastError: 'token_expired' }]);

    const account = graphApi.createAccount('whatsapp', { ...channel.account, accessToken: 'renewed' });
    const setup = await project.owner.call('connectChannel', account);
    expect(setup).toMatchObject({ channelId: channel.id, verifyToken: channel.verifyToken });
    expect(await project.listDocuments('channels')).toMatchObject([
      { lastError: null, firstEventAt: expect.any(Date) },
    ]);
    await project.owner.call('sendMessage', reply);
    expect(customer.getReceivedTexts()).toEqual(['أهلاً']);
  });

  it('creates one web chat for a repeated channelId, and keeps its address after a disconnection', async () => {
    const project = await createTestProject(server);
    const input = { kind: 'webchat', channelId: 'site' };
    const setup = await project.owner.call('connectChannel', input);
    await project.owner.call('disconnectChannel', input);
    expect(await project.owner.call('connectChannel', input)).toEqual(setup);
    expect(setup.embedCode).toBe(`<script src="${setup.chatUrl}/widget.js" async></script>`);
    expect(await project.listDocuments('channels')).toMatchObject([{ name: 'متجر الياسمين', connected: true }]);
    const otherAccount = { ...graphApi.createAccount('messenger'), channelId: 'site' };
    await expectRefusal(project.owner.call('connectChannel', otherAccount), 'invalid_input');
  });

  it('refuses the 21st channel, and does not count a hidden one', async () => {
    const { owner } = await createTestProject(server);
    const connectWebchat = (channelId) => owner.call('connectChannel', { kind: 'webchat', channelId });
    for (let index = 0; index < 20; index++) await connectWebchat(`site${index}`);
    await expectRefusal(connectWebchat('website'), 'channel_limit_reached');

    await owner.call('disconnectChannel', { channelId: 'site0' });
    await owner.call('setChannelHidden', { channelId: 'site0', hidden: true });
    const setup = await connectWebchat('website');
    await expectRefusal(connectWebchat('site0'), 'channel_limit_reached');
    await owner.call('setChannelHidden', { channelId: 'site0', hidden: false });
    await expectRefusal(connectWebchat('site0'), 'channel_limit_reached');
    expect(await connectWebchat('website')).toEqual(setup);
  });

  it('refuses the 101st stored channel', async () => {
    const { owner, ref } = await createTestProject(server);
    await insertDocuments(
      ref.collection('channels'),
      Array(100).fill({ kind: 'webchat', connected: false, hidden: true }),
    );
    await expectRefusal(owner.call('connectChannel', { kind: 'webchat' }), 'stored_channel_limit_reached');
  });
});

describe('the health of a WhatsApp number', () => {
  async function connectNumber(state) {
    const project = await createTestProject(server);
    const account = graphApi.createAccount('whatsapp', {}, state);
    const { channelId } = await project.owner.call('connectChannel', account);
    const readStatus = async () => getChannelStatus(await project.readDocument(`channels/${channelId}`));
    return { account, readStatus, call: (name, input = {}) => project.owner.call(name, { channelId, ...input }) };
  }

  it('registers an unregistered number once, with its PIN', async () => {
    const { account, readStatus, call } = await connectNumber({ isUnregistered: true, pin: '482913' });
    await expectRefusal(call('registerChannelNumber', { pin: '48291' }), 'invalid_input');
    await expectRefusal(call('registerChannelNumber', { pin: '111111' }), 'channel_pin_incorrect');
    expect(await readStatus()).toBe('number_not_registered');
    for (const pin of ['٤٨٢ ٩١٣', '482913']) await call('registerChannelNumber', { pin });
    expect(await readStatus()).toBe('awaiting_event');
    expect(graphApi.getAccountState(account)).toMatchObject({ isUnregistered: false, registrationAttemptCount: 2 });
  });

  it('names the limit of registration attempts', async () => {
    const { call } = await connectNumber({ isUnregistered: true, registrationAttemptCount: 10 });
    await expectRefusal(call('registerChannelNumber', { pin: '482913' }), 'channel_registration_limited');
  });

  it('follows the payment method on request, and finds an expired token in the daily check', async () => {
    const { account, readStatus, call } = await connectNumber({ lacksPaymentMethod: true });
    expect(await readStatus()).toBe('payment_missing');
    graphApi.getAccountState(account).lacksPaymentMethod = false;
    await call('checkChannel');
    expect(await readStatus()).toBe('awaiting_event');
    graphApi.expireTokens(account);
    await server.runJob('checkChannels');
    expect(await readStatus()).toBe('token_expired');
  });
});

describe('disconnectChannel', () => {
  it('deletes the secrets, hands over bot conversations and fails later replies', async () => {
    const project = await createTestProject(server);
    const { id: channelId, startConversation } = await connectTestChannel(server, project);
    await enableAssistant(server, project, channelId);
    const conversation = await startConversation();

    await project.owner.call('disconnectChannel', { channelId });
    await server.runTasks({ type: 'handOverBotConversations' });
    expect((await server.db.collection('channelRoutes').where('projectId', '==', project.id).get()).size).toBe(0);
    expect(await conversation.readConversation()).toMatchObject({ status: 'waiting' });
    await project.owner.call('sendMessage', { ...conversation, messageId: 'reply', text: 'أهلاً' });
    expect(await conversation.readMessage('reply')).toMatchObject({ failureCode: 'channel_disconnected' });
    await expectRefusal(
      project.owner.call('setChannelAssistant', { channelId, enabled: true }),
      'channel_disconnected',
    );
  });
});

describe('setChannelAssistant', () => {
  it('requires current consent, and audits each change once', async () => {
    const project = await createTestProject(server);
    const { id: channelId } = await connectTestChannel(server, project);
    const setAssistant = (enabled) => project.owner.call('setChannelAssistant', { channelId, enabled });
    await expectRefusal(setAssistant(true), 'ai_consent_required');
    await grantConsent(server, project);
    await outdateConsent(project);
    await expectRefusal(setAssistant(true), 'ai_consent_required');

    await grantConsent(server, project);
    for (const enabled of [true, true, false]) await setAssistant(enabled);
    const types = (await project.listDocuments('auditEvents')).map(({ type }) => type);
    expect(types.filter((type) => type.startsWith('channel_assistant')).sort()).toEqual([
      'channel_assistant_disabled',
      'channel_assistant_enabled',
    ]);
  });
});

it('lists only approved templates', async () => {
  const project = await createTestProject(server);
  const { id: channelId } = await connectTestChannel(server, project);
  const { templates } = await project.owner.call('listMessageTemplates', { channelId });
  expect(templates).toMatchObject([
    { name: 'follow_up', parameterCount: 0 },
    { name: 'order_ready', parameterCount: 2 },
    { name: 'appointment_reminder', parameterCount: 2 },
  ]);
});

it('renews an Instagram token when it is due, and reports one that has expired', async () => {
  const project = await createTestProject(server);
  const { account } = await connectTestChannel(server, project, 'instagram');
  const routes = server.db.collection('channelRoutes').where('projectId', '==', project.id);
  async function runRenewalAfter(durationMs) {
    clock.advance(durationMs);
    await server.runJob('renewChannelTokens');
    return decryptCredentials(server.dependencies.settings, (await routes.get()).docs[0].data()).accessToken;
  }

  expect(await runRenewalAfter(DAY_MS)).toBe(account.accessToken);
  expect(await runRenewalAfter(DAY_MS)).not.toBe(account.accessToken);
  graphApi.expireTokens(account);
  await runRenewalAfter(7 * DAY_MS);
  expect(await project.listDocuments('channels')).toMatchObject([{ lastError: 'token_expired' }]);
});

it('hides only a disconnected channel, until it is reconnected', async () => {
  const { owner, readDocument } = await createTestProject(server);
  const { channelId } = await owner.call('connectChannel', { kind: 'webchat' });
  const hideChannel = () => owner.call('setChannelHidden', { channelId, hidden: true });
  await expectRefusal(hideChannel(), 'channel_still_connected');
  await owner.call('disconnectChannel', { channelId });
  await hideChannel();
  expect(await readDocument(`channels/${channelId}`)).toMatchObject({ hidden: true });
  await owner.call('connectChannel', { kind: 'webchat', channelId });
  expect(await readDocument(`channels/${channelId}`)).not.toHaveProperty('hidden');
});
