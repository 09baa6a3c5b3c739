import { MINUTE_MS } from '@tafaddal/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { clock, smtpServer, pushGateway } = server;
let project;

beforeEach(async () => {
  project = await createTestProject(server);
});
// The job covers all projects.
afterEach(() => server.db.recursiveDelete(server.db.collection('projects')));

function insertWaitingConversation(waitedMin, fields = {}, targetProject = project) {
  const waitingSince = new Date(clock.now() - waitedMin * MINUTE_MS);
  const alertDueAt = new Date(waitingSince.getTime() + 10 * MINUTE_MS);
  return targetProject.insertConversation({
    status: 'waiting',
    inboundSequence: 1,
    waitingSince,
    alertDueAt,
    ...fields,
  });
}

async function sendAlerts() {
  await server.runJob('sendWaitAlerts');
  await server.runTasks();
}

const listPushedUserIds = () => pushGateway.notifications.map(({ userId }) => userId).sort();
const listMailedAddresses = () => smtpServer.mails.map(({ to }) => to).sort();

describe('crossings', () => {
  it('fires one alert at the threshold, and none before or after', async () => {
    const conversationId = await insertWaitingConversation(9, { channelId: 'branch' });
    for (let run = 0; run < 3; run++) {
      await sendAlerts();
      clock.advance(MINUTE_MS);
    }
    expect(await project.listDocuments('alerts')).toEqual([
      {
        id: expect.any(String),
        conversationId,
        channelId: 'branch',
        createdAt: new Date('2030-01-16T09:01:00Z'),
        expiresAt: new Date('2030-02-15T09:01:00Z'),
      },
    ]);
    expect(pushGateway.notifications).toEqual([
      {
        userId: project.owner.id,
        payload: {
          projectId: project.id,
          conversationId,
          title: 'عميل ينتظر الرد في متجر الياسمين',
          body: 'نورة — مدة الانتظار: 10 دقائق',
          priority: 'normal',
        },
      },
    ]);
  });

  it('alerts once when runs overlap and the task is delivered twice', async () => {
    await insertWaitingConversation(11);
    await Promise.all([server.runJob('sendWaitAlerts'), server.runJob('sendWaitAlerts')]);
    const tasks = await server.listTasks();
    await Promise.all([...tasks, ...tasks].map(server.triggerTask));
    expect(await project.listDocuments('alerts')).toHaveLength(1);
    expect([pushGateway.notifications.length, smtpServer.mails.length]).toEqual([1, 1]);
  });

  it('alerts again when a conversation waits a second time', async () => {
    const conversationId = await insertWaitingConversation(11);
    await sendAlerts();
    await project.owner.call('takeOverConversation', { conversationId });
    clock.advance(10 * MINUTE_MS);
    await server.runJob('recoverStalledConversations');
    clock.advance(10 * MINUTE_MS);
    await sendAlerts();
    expect(await project.listDocuments('alerts')).toHaveLength(2);
  });

  it('alerts with the true wait although a takeover falls between the threshold and the job', async () => {
    const conversationId = await insertWaitingConversation(10.5);
    await project.owner.call('takeOverConversation', { conversationId });
    clock.advance(MINUTE_MS / 2);
    await sendAlerts();
    expect(pushGateway.notifications).toMatchObject([{ payload: { body: 'نورة — مدة الانتظار: 11 دقيقة' } }]);
  });

  it('pushes only the alert when an assignee lets the threshold pass', async () => {
    await project.owner.call('takeOverConversation', { conversationId: await insertWaitingConversation(5) });
    clock.advance(5 * MINUTE_MS);
    await sendAlerts();
    expect(pushGateway.notifications).toMatchObject([{ payload: { body: 'نورة — مدة الانتظار: 10 دقائق' } }]);
  });

  it.each([
    [5, 6, 1],
    [30, 11, 0],
  ])(
    'with a new threshold of %i minutes, gives a wait of %i minutes %i alerts',
    async (waitThresholdMin, waitedMin, alertCount) => {
      await insertWaitingConversation(11);
      await sendAlerts();
      await insertWaitingConversation(waitedMin);
      await project.owner.call('updateProject', { waitThresholdMin });
      await server.runTasks();
      await sendAlerts();
      expect(await project.listDocuments('alerts')).toHaveLength(1 + alertCount);
    },
  );

  it("fires another project's alert in the same run as a backlog of 130", async () => {
    // This id sorts before every generated one.
    const backlogProject = await createTestProject(server, { projectId: '-backlog' });
    await Promise.all(Array.from({ length: 130 }, () => insertWaitingConversation(60, {}, backlogProject)));
    await insertWaitingConversation(10);
    const countAlerts = () =>
      Promise.all([backlogProject, project].map(async ({ listDocuments }) => (await listDocuments('alerts')).length));
    await sendAlerts();
    expect(await countAlerts()).toEqual([100, 1]);
    expect([smtpServer.mails.length, pushGateway.notifications.length]).toEqual([2, 101]);
    await sendAlerts();
    expect(await countAlerts()).toEqual([130, 1]);
  });
});

describe('notifications', () => {
  async function insertRecipient(profile, inboxScope = 'all') {
    const member = await project.insertMember({ permissions: ['inbox'], inboxScope });
    await server.db.doc(`users/${member.id}`).update(profile);
    return member;
  }

  it("mails one digest in the recipient's language, with names as text", async () => {
    await server.db.doc(`users/${project.owner.id}`).update({ locale: 'en' });
    await insertWaitingConversation(11, { customerName: '<b>Sam</b>' });
    await insertWaitingConversation(25, { customerName: null });
    await sendAlerts();
    expect(smtpServer.mails).toMatchObject([{ subject: '2 customers are waiting at متجر الياسمين' }]);
    expect(smtpServer.mails[0].text.split('\n\n').slice(0, 3)).toEqual([
      'A customer has waited 25 minutes',
      '<b>Sam</b> has waited 11 minutes',
      `Open the waiting list: https://app.example.com/waiting?project=${project.id}`,
    ]);
    expect(smtpServer.mails[0].html).toContain('&lt;b&gt;Sam&lt;/b&gt;');
    expect(pushGateway.notifications).toHaveLength(2);
  });

  it("follows each member's permissions and notification settings", async () => {
    const pushOnly = await insertRecipient({ 'notificationSettings.waitAlertEmails': false }, 'assigned');
    const mailOnly = await insertRecipient({ 'notificationSettings.waitAlerts': false });
    await project.insertMember({ permissions: ['orders', 'settings'] });
    await insertWaitingConversation(11);
    await sendAlerts();
    expect(listPushedUserIds()).toEqual([project.owner.id, pushOnly.id].sort());
    expect(listMailedAddresses()).toEqual([project.owner.email, mailOnly.email].sort());
  });

  it('skips a member who loses inbox after the alert fires', async () => {
    const member = await project.insertMember({ permissions: ['inbox'] });
    await insertWaitingConversation(11);
    await server.runJob('sendWaitAlerts');
    await project.ref.collection('members').doc(member.id).update({ permissions: [] });
    await server.runTasks();
    expect([listPushedUserIds(), listMailedAddresses()]).toEqual([[project.owner.id], [project.owner.email]]);
  });

  it('notifies nobody about a conversation that is taken over after the alert fires', async () => {
    const conversationId = await insertWaitingConversation(11);
    await server.runJob('sendWaitAlerts');
    await project.owner.call('takeOverConversation', { conversationId });
    await server.runTasks();
    expect([pushGateway.notifications, smtpServer.mails]).toEqual([[], []]);
  });

  it('mails while the push gateway is slow, and does not retry its refusal', async () => {
    const push = pushGateway.deferNextResponse();
    await insertWaitingConversation(11);
    const sending = sendAlerts();
    await vi.waitUntil(() => smtpServer.mails.length === 1, { timeout: 30_000 });
    push.respond({ refuse: true });
    await sending;
    expect([pushGateway.notifications, await server.listTasks()]).toEqual([[], []]);
  });

  it('mails without a push gateway', async ({ onTestFinished }) => {
    server.dependencies.pushGateway = null;
    onTestFinished(() => void (server.dependencies.pushGateway = pushGateway));
    await insertWaitingConversation(11);
    await sendAlerts();
    expect(listMailedAddresses()).toEqual([project.owner.email]);
  });

  it.each([
    ['acknowledges after 7 seconds', { delayMs: 7000 }],
    ['disconnects without acknowledging', { disconnect: true }],
  ])('mails once if SMTP %s', async (_description, response) => {
    smtpServer.enqueueResponse(response);
    await insertWaitingConversation(11);
    await sendAlerts();
    clock.advance(MINUTE_MS);
    await server.runJob('runDueTasks');
    expect([listMailedAddresses(), await server.listTasks()]).toEqual([[project.owner.email], []]);
  });

  it('retries only the mail that SMTP refused', async () => {
    const member = await project.insertMember({ permissions: ['inbox'] });
    smtpServer.enqueueResponse({ responseCode: 451 }, { containing: member.email });
    await insertWaitingConversation(11);
    await expect(sendAlerts()).rejects.toMatchObject({ errors: [{ reason: 'mail_unavailable' }] });
    clock.advance(MINUTE_MS);
    await server.runJob('runDueTasks');
    expect(listMailedAddresses()).toEqual([project.owner.email, member.email].sort());
    expect(pushGateway.notifications).toHaveLength(2);
  });
});
