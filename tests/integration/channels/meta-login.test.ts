import { FAKE_META_APP } from '@tafaddal/dev/fakes/graph/meta-app';
import { signWebhook } from '@tafaddal/dev/fakes/graph/webhook-payloads';
import { postSignedRequest, readLoginResult } from '@tafaddal/dev/harness/meta-login';
import { getChannelStatus, HOUR_MS, MINUTE_MS } from '@tafaddal/domain';
import { decryptCredentials } from '@tafaddal/functions/src/shared/channel-routes';
import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { connectWithLogin, requestLoginTicket } from '../../support/meta-login';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const serverWithoutApp = await startTestServer({ META_APP_ID: '', META_APP_SECRET: 'none', META_VERIFY_TOKEN: '' });
const { graphApi, clock } = server;

const startLogin = async (caller, platform = 'web') =>
  (await caller.call('startMetaLogin', { kind: 'whatsapp', platform })).dialogUrl;
const listRoutes = async ({ id }) =>
  (await server.db.collection('channelRoutes').where('projectId', '==', id).get()).docs.map((route) => route.data());

describe('connecting', () => {
  it.each(['whatsapp', 'messenger', 'instagram'])(
    'connects the chosen %s account, which receives and replies',
    async (kind) => {
      const project = await createTestProject(server);
      const accounts = ['first', 'second'].map((name) =>
        graphApi.createAccount(kind, {}, { name, isUnregistered: kind === 'whatsapp' }),
      );
      const ticket = await requestLoginTicket(server, project.owner, accounts);
      const completeLogin = (externalId?) => project.owner.call('completeMetaLogin', { ticket, externalId });
      expect(await completeLogin()).toEqual({
        accounts: accounts.map(({ externalId }, index) => ({
          externalId,
          name: ['first', 'second'][index],
          phone: expect.any(String),
        })),
      });
      const pendingLogins = await project.listDocuments('metaLogins');
      await expectRefusal(completeLogin(graphApi.createAccount(kind).externalId), 'invalid_input');

      const setup = await completeLogin(accounts[1].externalId);
      expect(await completeLogin(accounts[0].externalId)).toEqual(setup);
      const channels = await project.listDocuments('channels');
      expect(channels).toMatchObject([
        { id: setup.channelId, name: 'second', assistantEnabled: false, lastError: null },
      ]);
      const [route] = await listRoutes(project);
      expect(route).toMatchObject({ verifyToken: null, tokenRenewalDueAt: null });
      const { accessToken } = decryptCredentials(server.dependencies.settings, route);
      expect(JSON.stringify([pendingLogins, channels, route])).not.toContain(accessToken);

      await graphApi.sendCustomerMessage(graphApi.createCustomer(accounts[1]), 'مرحبا');
      const [{ id: conversationId }] = await project.listDocuments('conversations');
      await project.owner.call('sendMessage', { conversationId, messageId: 'reply', text: 'أهلاً' });
      expect(graphApi.sentMessages).toMatchObject([{ accountId: accounts[1].externalId, text: 'أهلاً' }]);
    },
  );

  it('submits the notice templates of a WhatsApp number', async () => {
    const account = graphApi.createAccount('whatsapp');
    await connectWithLogin(server, await createTestProject(server), account);
    const templatesUrl = `${server.dependencies.settings.META_GRAPH_URL}/${account.businessAccountId}/message_templates`;
    const response = await fetch(templatesUrl, { headers: { authorization: `Bearer ${account.accessToken}` } });
    expect((await response.json()).data.map(({ name }) => name)).toContain('tafaddal_order_ready');
  });

  it('asks for the PIN of a number that already has one', async () => {
    const account = graphApi.createAccount('whatsapp', {}, { isUnregistered: true, pin: '123456' });
    const { readChannel } = await connectWithLogin(server, await createTestProject(server), account);
    expect(getChannelStatus(await readChannel())).toBe('number_not_registered');
  });

  it('asks for another login, and not for the derived PIN, when a number loses its registration', async () => {
    const project = await createTestProject(server);
    const account = graphApi.createAccount('whatsapp', {}, { isUnregistered: true });
    const { channelId, readChannel } = await connectWithLogin(server, project, account);
    async function reconnect(state = {}) {
      Object.assign(graphApi.getAccountState(account), state);
      await connectWithLogin(server, project, account);
      return getChannelStatus(await readChannel());
    }
    await reconnect();
    graphApi.getAccountState(account).isUnregistered = true;
    await project.owner.call('checkChannel', { channelId });
    expect(getChannelStatus(await readChannel())).toBe('token_expired');
    expect(await reconnect()).toBe('awaiting_event');
    expect(await reconnect({ isUnregistered: true, pin: '123456' })).toBe('number_not_registered');
  });

  it('changes nothing at Meta for an account of another project, and connects it once that one disconnects', async () => {
    const [holder, project] = [await createTestProject(server), await createTestProject(server)];
    const account = graphApi.createAccount('whatsapp', {}, { isUnregistered: true });
    const { channelId } = await holder.owner.call('connectChannel', account);
    const ticket = await requestLoginTicket(server, project.owner, [account]);
    const requestCount = graphApi.requests.length;
    await expectRefusal(project.owner.call('completeMetaLogin', { ticket }), 'channel_already_connected');
    expect(graphApi.requests.slice(requestCount)).toEqual([]);

    await holder.owner.call('disconnectChannel', { channelId });
    await project.owner.call('completeMetaLogin', { ticket });
    expect(await listRoutes(project)).toHaveLength(1);
  });

  it('returns to the project on the web, and to the app on a phone', async () => {
    const project = await createTestProject(server);
    async function getReturnUrl(platform) {
      const redirectUrl = graphApi.finishLoginDialog(await startLogin(project.owner, platform), null);
      return (await fetch(redirectUrl, { redirect: 'manual' })).headers.get('location');
    }
    expect(await getReturnUrl('web')).toBe(
      `https://app.example.com/settings/channels/meta-login/cancelled?project=${project.id}`,
    );
    expect(await getReturnUrl('native')).toBe('tafaddal://settings/channels/meta-login/cancelled?platform=native');
  });

  it('names a used or expired state, an expired code, and a login without an account', async () => {
    const { owner } = await createTestProject(server);
    async function finishDialog(accounts, delayMs = 0) {
      const redirectUrl = graphApi.finishLoginDialog(await startLogin(owner), accounts);
      clock.advance(delayMs);
      return [await readLoginResult(redirectUrl), await readLoginResult(redirectUrl)];
    }
    const accounts = [graphApi.createAccount('whatsapp')];
    const [ticket, repeatedResult] = await finishDialog(accounts);
    expect([ticket, repeatedResult]).toEqual([expect.stringMatching(/^[\da-f]{48}$/), 'expired']);
    expect(await finishDialog([])).toEqual(['no_account', 'expired']);
    expect(await finishDialog(accounts, MINUTE_MS)).toEqual(['failed', 'expired']);
    expect(await finishDialog(accounts, HOUR_MS)).toEqual(['expired', 'expired']);
    await expectRefusal(owner.call('completeMetaLogin', { ticket }), 'meta_login_expired');
    expect(await readLoginResult(`${server.url}/metaCallback/login?state=web.a/b.c&code=1&code=2`)).toBe('expired');
  });

  it("connects nothing when somebody finishes another person's dialog link", async () => {
    const [sender, recipient] = [await createTestProject(server), await createTestProject(server)];
    const colleague = await sender.insertMember({ permissions: ['settings'] });
    const dialogUrl = await startLogin(sender.owner);
    const ticket = await readLoginResult(graphApi.finishLoginDialog(dialogUrl, [graphApi.createAccount('whatsapp')]));

    // The sender knows only the state, and the recipient's browser gets the ticket.
    const stateSecret = new URL(dialogUrl).searchParams.get('state').split('.').at(-1);
    await expectRefusal(sender.owner.call('completeMetaLogin', { ticket: stateSecret }), 'meta_login_expired');
    await expectRefusal(recipient.owner.call('completeMetaLogin', { ticket }), 'meta_login_expired');
    await expectRefusal(sender.bindUser(recipient.owner).call('completeMetaLogin', { ticket }), 'permission_denied');
    await expectRefusal(colleague.call('completeMetaLogin', { ticket }), 'meta_login_expired');
    expect([await sender.listDocuments('channels'), await recipient.listDocuments('channels')]).toEqual([[], []]);
  });

  it('refuses a member who lost Settings during the login', async () => {
    const project = await createTestProject(server);
    const member = await project.insertMember({ permissions: ['settings'] });
    const ticket = await requestLoginTicket(server, member, [graphApi.createAccount('messenger')]);
    await project.ref
      .collection('members')
      .doc(member.id)
      .update({ permissions: ['inbox'] });
    await expectRefusal(member.call('completeMetaLogin', { ticket }), 'permission_denied');
    expect(await project.listDocuments('channels')).toEqual([]);
  });
});

it('follows account updates that are signed and newer than the connection', async () => {
  const account = graphApi.createAccount('whatsapp');
  const { readChannel } = await connectWithLogin(server, await createTestProject(server), account);
  async function postUpdate(value, entry = {}, appSecret = account.appSecret) {
    const changes = [{ field: 'account_update', value }];
    const payload = {
      object: 'whatsapp_business_account',
      entry: [{ id: account.businessAccountId, changes, ...entry }],
    };
    await graphApi.behavior.deliverWebhook(signWebhook(payload, appSecret));
    return (await readChannel()).lastError;
  }
  const createBanUpdate = (state) => ({ event: 'DISABLED_UPDATE', ban_info: { waba_ban_state: state } });
  const removal = { event: 'PARTNER_REMOVED', waba_info: { waba_id: account.businessAccountId } };

  await expect(postUpdate(removal, {}, 'another secret')).rejects.toThrow('status=401');
  expect(await postUpdate(removal, { time: clock.now().getTime() / 1000 - 60 })).toBeNull();
  expect(await postUpdate(removal, { id: '31' })).toBe('access_revoked');
  expect(await postUpdate(createBanUpdate('REINSTATE'))).toBe('access_revoked');
  expect(await postUpdate({ event: 'ACCOUNT_RECONNECTED' })).toBeNull();
  expect(await postUpdate(createBanUpdate('DISABLE'))).toBe('account_restricted');
  expect(await postUpdate(createBanUpdate('REINSTATE'))).toBeNull();
});

it("acknowledges and ignores the deployment app's event for an account that uses its own app", async () => {
  const project = await createTestProject(server);
  const account = graphApi.createAccount('messenger');
  await project.owner.call('connectChannel', account);
  graphApi.getAccount(account.externalId).appSecret = FAKE_META_APP.META_APP_SECRET;
  await graphApi.behavior.deliverWebhook(graphApi.createCustomerWebhook(graphApi.createCustomer(account), 'مرحبا'));
  expect(await project.listDocuments('conversations')).toEqual([]);
});

it.each([
  ['deauthorize', '71'],
  ['data-deletion', '72'],
])('%s deletes the tokens of that person only', async (path, metaUserId) => {
  const project = await createTestProject(server);
  const account = graphApi.createAccount('messenger');
  const { readChannel } = await connectWithLogin(server, project, account, metaUserId);
  await connectWithLogin(server, project, graphApi.createAccount('instagram'));
  const url = `${server.url}/metaCallback/${path}`;
  const payload = { user_id: metaUserId, issued_at: clock.now().getTime() / 1000 };
  expect((await postSignedRequest(url, payload, 'another secret')).status).toBe(401);
  expect(await listRoutes(project)).toHaveLength(2);

  const { url: statusUrl, confirmation_code: code } = await (await postSignedRequest(url, payload)).json();
  expect(await listRoutes(project)).toMatchObject([{ kind: 'instagram' }]);
  expect(await readChannel()).toMatchObject({ connected: false, lastError: 'access_revoked' });
  expect(await (await fetch(statusUrl)).text()).toContain('have been deleted');
  expect((await fetch(statusUrl.replace(code, '0'.repeat(code.length)))).status).toBe(404);

  clock.advance(MINUTE_MS);
  await connectWithLogin(server, project, account, metaUserId);
  await postSignedRequest(url, payload);
  expect(await readChannel()).toMatchObject({ connected: true, lastError: null });
});

it('has a login, a handshake and callbacks only with META_APP_ID', async () => {
  const getHandshakeStatus = async ({ url }, verifyToken) =>
    (await fetch(`${url}/channelWebhook?hub.mode=subscribe&hub.challenge=7&hub.verify_token=${verifyToken}`)).status;
  expect(await getHandshakeStatus(server, FAKE_META_APP.META_VERIFY_TOKEN)).toBe(200);
  expect(await getHandshakeStatus(serverWithoutApp, '')).toBe(403);
  const response = await postSignedRequest(
    `${serverWithoutApp.url}/metaCallback/deauthorize`,
    { user_id: '1' },
    'none',
  );
  expect(response.status).toBe(401);
  const { owner } = await createTestProject(serverWithoutApp);
  expect(await owner.call('listMetaLoginKinds')).toEqual({ kinds: [] });
  await expectRefusal(startLogin(owner), 'meta_login_unavailable');
});
