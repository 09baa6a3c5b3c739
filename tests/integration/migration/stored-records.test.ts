import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getRecentAlertsQuery } from '@tafaddal/app/src/features/alerts/services/alerts.service';
import { getAppointmentsQuery } from '@tafaddal/app/src/features/appointments/services/appointments.service';
import { getAiRequestsQuery } from '@tafaddal/app/src/features/consent/services/ai-requests.service';
import {
  getInboxQuery,
  getMessagesQuery,
} from '@tafaddal/app/src/features/conversations/services/conversations.service';
import { getFaqEntriesQuery } from '@tafaddal/app/src/features/knowledge/services/faq.service';
import { getOrdersQuery } from '@tafaddal/app/src/features/orders/services/orders.service';
import { getAuditEventsQuery, getMembersQuery } from '@tafaddal/app/src/features/team/services/team.service';
import { convertQuery } from '@tafaddal/app/src/infrastructure/firestore/sdk/convert-query';
import { getChannelsQuery, getStaffQuery } from '@tafaddal/app/src/infrastructure/session/session.service';
import { DAY_MS, MINUTE_MS, ORDER_STATUSES } from '@tafaddal/domain';
import { HANDLERS } from '@tafaddal/functions/src/handlers';
import { migrateDatabase } from '@tafaddal/functions/src/migration/migrate-database';
import { MIGRATION_STEPS } from '@tafaddal/functions/src/migration/migration-steps';
import { getDocsFromServer } from 'firebase/firestore';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { RULES } from '../../rules/rules-environment';
import { DELIVERY_ANSWER } from '../../support/assistant-project';
import { createAttachmentsClient } from '../../support/attachments-client';
import { expectRefusal } from '../../support/expect-refusal';
import { PHOTO, RELEASE_1, startUpgradedServer } from './release-1';

const { server, shop, clinic, documents, restoreRelease1 } = await startUpgradedServer();
const { clock, graphApi } = server;
const { actionIds, conversationIds, customers, userIds } = RELEASE_1;
const { customerId } = documents['projects/shop/orders/order'];

const readConversation = (key) => shop.readDocument(`conversations/${conversationIds[key]}`);
const listMessages = (key) => shop.listDocuments(`conversations/${conversationIds[key]}/messages`);
const listReceivedTexts = (key) =>
  graphApi.sentMessages.filter((message) => message.customerId === customers[key].id).map(({ text }) => text);

async function runJobsAfter(durationMs: number) {
  clock.advance(durationMs);
  for (const { name } of HANDLERS.jobs) await server.runJob(name);
}

describe.each(['before', 'after'])('%s the migration, the records of release 1', (phase) => {
  beforeEach(async () => {
    await restoreRelease1();
    Object.assign(graphApi.behavior, { automaticEchoes: false, automaticReceipts: false });
    if (phase === 'after') {
      await migrateDatabase(server.dependencies, { steps: MIGRATION_STEPS, reportProgress: () => {} });
    }
  });

  it("appear in the app's queries, within each member's permissions", async () => {
    const environment = await initializeTestEnvironment({
      projectId: server.firebaseProjectId,
      firestore: { rules: RULES },
    });
    onTestFinished(() => environment.cleanup());
    const [owner, employee] = await Promise.all(
      [userIds.owner, userIds.employee].map(async (userId) => ({
        scope: { firestore: environment.authenticatedContext(userId).firestore(), projectId: 'shop' },
        member: await shop.readDocument(`members/${userId}`),
      })),
    );
    const listIds = async (definition) =>
      (await getDocsFromServer(convertQuery(definition.query.firestore, definition))).docs.map(({ id }) => id).sort();
    const day = { start: new Date('2030-01-17'), end: new Date('2030-01-18') };
    const sourcesByPath = {
      'clinic/appointments': getAppointmentsQuery({ ...owner.scope, projectId: 'clinic' }, day),
      'shop/aiRequests': getAiRequestsQuery(owner.scope),
      'shop/alerts': getRecentAlertsQuery(owner.scope, owner.member),
      'shop/auditEvents': getAuditEventsQuery(owner.scope),
      'shop/channels': getChannelsQuery(owner.scope),
      'shop/conversations': getInboxQuery(owner.scope, owner.member, { view: 'all' }),
      [`shop/conversations/${conversationIds.waiting}/messages`]: getMessagesQuery(
        employee.scope,
        conversationIds.waiting,
      ),
      'shop/faqEntries': getFaqEntriesQuery(employee.scope),
      'shop/members': getMembersQuery(owner.scope, 200),
      'shop/orders': getOrdersQuery(employee.scope, { statuses: ORDER_STATUSES, limit: 30 }),
      'shop/staff': getStaffQuery(employee.scope),
    };
    for (const [path, source] of Object.entries(sourcesByPath)) {
      const { docs } = await server.db.collection(`projects/${path}`).get();
      expect(await listIds(source), path).toEqual(docs.map(({ id }) => id).sort());
    }

    const { assigned, unnamed, waiting, closed } = conversationIds;
    expect(await listIds(getInboxQuery(employee.scope, employee.member, { view: 'all' }))).toEqual(
      [assigned, unnamed, waiting].sort(),
    );
    await assertFails(listIds(getMessagesQuery(employee.scope, closed)));
  });

  it('finish as pending tasks and queued messages', async () => {
    for (const task of await server.listTasks()) await server.triggerTask(task);
    await runJobsAfter(3 * MINUTE_MS);
    await server.runTasks({ type: 'replayInboundEvents' });

    for (const key of ['bot', 'queuedAnswer']) {
      expect(listReceivedTexts(key)).toEqual([expect.stringContaining(DELIVERY_ANSWER)]);
    }
    expect(listReceivedTexts('assigned')).toEqual(['طلبك جاهز']);
    // The instance that held the lease may have sent its message, so only the next one is sent.
    expect(listReceivedTexts('leased')).toEqual(['تفضل']);
    const deliveryStates = Object.fromEntries(
      (await listMessages('leased')).map((message) => [message.text, message.failureCode ?? message.deliveryState]),
    );
    expect(deliveryStates).toMatchObject({ أهلاً: 'delivered', 'لحظة من فضلك': 'outcome_unknown', 'من الهاتف': 'sent' });

    expect((await listMessages('waiting')).flatMap(({ attachments }) => attachments)).toMatchObject([
      { state: 'stored' },
      { state: 'stored' },
    ]);
    expect((await listMessages('unnamed')).flatMap(({ linkPreview }) => linkPreview?.image ?? [])).toEqual([
      expect.stringMatching(/^data:image/),
    ]);
    expect(await readConversation('unnamed')).toMatchObject({ customerName: 'دانة' });
    expect(await readConversation('released')).toMatchObject({ status: 'waiting', assigneeId: null });
    expect(await shop.readDocument('orders/order')).toMatchObject({ customerName: 'نورة العلي' });
    expect(await shop.readDocument(`assistantActions/${actionIds.withdrawn}`)).toMatchObject({ state: 'cancelled' });
    expect(server.smtpServer.mails.map(({ to }) => to)).toContain('owner@release-1.test');
    const remainingTasks = (await server.listTasks()).filter(({ ref }) => ref.path in documents);
    expect(remainingTasks.map(({ type }) => type)).toEqual(Array(3).fill('deleteAttachment'));
  });

  it('are accepted as codes, invitations and proposed actions', async () => {
    const { token } = await server.call('verifyCode', { email: 'owner@release-1.test', code: RELEASE_1.signInCode });
    expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid).toBe(userIds.owner);
    expect(await shop.call('listInvitations', {}, 'invitee')).toMatchObject({ invitations: [{ projectId: 'shop' }] });
    await shop.call('acceptInvitation', {}, 'invitee');
    await shop.call('takeOverConversation', { conversationId: conversationIds.bot }, 'invitee');
    expect(await readConversation('bot')).toMatchObject({ assigneeId: userIds.invitee });

    await shop.call('confirmAction', { actionId: actionIds.updateOrder });
    await shop.call('confirmAction', { actionId: actionIds.sendMessage });
    await clinic.call('confirmAction', { actionId: actionIds.moveAppointment });
    await clinic.call('confirmAction', { actionId: actionIds.createAppointment });
    expect(await shop.readDocument('orders/order')).toMatchObject({ status: 'ready', total: 65 });
    expect(listReceivedTexts('waiting')).toEqual(['سنرد قريباً']);
    expect((await clinic.listDocuments('appointments')).map(({ start }) => start.getUTCHours()).sort()).toEqual([
      10, 12,
    ]);

    await clinic.call('transferOwnership', { memberId: userIds.employee, code: RELEASE_1.ownershipCode });
    expect(await clinic.readDocument()).toMatchObject({ ownerId: userIds.employee });
  });

  it('can be found, edited and added to', async () => {
    expect(await shop.call('searchCustomers', { query: 'العلي' })).toMatchObject({ customers: [{ id: customerId }] });
    await graphApi.sendCustomerMessage(customers.closed, 'مرحبا من جديد');
    expect(await readConversation('closed')).toMatchObject({ customerId, status: 'bot', lastPreview: 'مرحبا من جديد' });

    const order = { customerId, items: [{ name: 'كنافة', qty: 3, unitPrice: 32.5 }], notes: '', status: 'new' };
    await shop.call('saveOrder', { ...order, orderId: 'order' }, 'employee');
    await shop.call('saveOrder', { ...order, orderId: 'second' }, 'employee');
    expect(await shop.listDocuments('orders')).toMatchObject([{ number: 1001, total: 97.5 }, { number: 1002 }]);
    await shop.call('updateMember', { memberId: userIds.employee, permissions: ['inbox'] });
    await expectRefusal(shop.call('saveOrder', order, 'employee'), 'permission_denied');

    const appointment = {
      customerId: 'patient',
      staffId: 'doctor',
      service: 'حشوة',
      start: '2030-01-17T08:15:00Z',
      durationMin: 30,
    };
    await expectRefusal(clinic.call('saveAppointment', appointment), 'appointment_overlap');
    await clinic.call('saveAppointment', { ...appointment, appointmentId: 'appointment' });
    expect(await clinic.listDocuments('appointments')).toMatchObject([{ service: 'حشوة' }]);

    await shop.call('saveFaqEntry', { faqEntryId: 'delivery', question: 'هل عندكم توصيل؟', answer: 'التوصيل مجاني.' });
    expect(await shop.listDocuments('faqEntries')).toMatchObject([{ answer: 'التوصيل مجاني.' }]);
    expect(await shop.call('getAiUsage')).toMatchObject({ requestCountToday: 4 });
  });

  it("keep a visitor's web chat and its photos", async () => {
    const conversationId = conversationIds.webchat;
    await shop.call('sendMessage', {
      conversationId,
      messageId: 'photo',
      text: 'وهذه أخرى',
      attachmentIds: ['unclaimed'],
    });
    const headers = { authorization: `Bearer ${RELEASE_1.visitorToken}` };
    expect(await (await fetch(`${server.url}${RELEASE_1.chatPath}/messages`, { headers })).json()).toMatchObject({
      messages: [{ text: 'مرحبا' }, { text: 'أهلاً بك', photoIds: ['sent'] }, { photoIds: ['unclaimed'] }],
    });
    const { attachments } = await shop.readDocument(`conversations/${conversationId}/messages/reply`);
    const response = await (await createAttachmentsClient(server, shop, userIds.owner)).download(attachments[0].url);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(PHOTO);
  });

  it('are counted, renewed and purged by the scheduled jobs', async () => {
    await server.runJob('aggregateAnalytics');
    expect(await shop.call('getAnalytics', { periodDays: 30 })).toMatchObject({
      conversations: { current: 9 },
      newCustomers: { current: 9 },
    });

    for (const task of await server.listTasks()) if (!task.isDelayed) await task.ref.delete();
    await runJobsAfter(8 * DAY_MS);
    expect(graphApi.requests.map(({ path }) => path)).toContain('/refresh_access_token');
    expect(await shop.readDocument('attachments/abandoned')).toBeUndefined();
    expect(await shop.readDocument('attachments/sent')).toMatchObject({ isComplete: true });
    const purged = await server.db.getAll(server.db.doc('projects/closing'), server.db.doc(`users/${userIds.leaver}`));
    expect(purged.map(({ exists }) => exists)).toEqual([false, false]);
  });
});
