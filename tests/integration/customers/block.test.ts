import { CHANNEL_KINDS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { createAssistantProject, DELIVERY_ANSWER, DELIVERY_QUESTION } from '../../support/assistant-project';
import { createChannelCustomer } from '../../support/channel-customer';
import { getOutcome } from '../../support/expect-refusal';
import { connectTestChannel } from '../../support/test-channel';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

it.each(CHANNEL_KINDS)(
  'keeps a blocked customer’s messages on %s from Waiting, the assistant and notifications',
  async (kind) => {
    const { project } = await createAssistantProject(server);
    const { owner } = project;
    const member = await project.insertMember({ permissions: ['inbox'], inboxScope: 'assigned' });
    const customer = await createChannelCustomer(server, project, kind);
    const { conversationId, customerId, channelId } = customer;
    await server.deleteTasks();
    await member.call('setCustomerBlocked', { customerId, blocked: true });
    await member.call('setCustomerBlocked', { customerId, blocked: true });
    await customer.sendMessage('spam');
    await owner.call('setChannelAssistant', { channelId, enabled: true });
    await customer.sendMessage(DELIVERY_QUESTION);
    await server.runTasks();

    expect(await customer.listTexts()).toEqual(['spam', 'مرحبا', DELIVERY_QUESTION]);
    expect(await customer.readConversation()).toMatchObject({
      status: 'closed',
      unreadCount: 0,
      alertDueAt: null,
      replyDueAt: null,
      resolvedByAssistant: false,
    });
    expect([...server.aiService.requests, ...server.pushGateway.notifications]).toEqual([]);
    expect(await getOutcome(owner.call('sendMessage', { conversationId, messageId: 'reply', text: 'أهلاً' }))).toBe(
      'customer_blocked',
    );

    await member.call('setCustomerBlocked', { customerId, blocked: false });
    await customer.sendMessage(DELIVERY_QUESTION);
    await server.runTasks();
    expect(await customer.readReceivedData()).toContain(DELIVERY_ANSWER);
    const events = (await project.listDocuments('auditEvents')).filter((event) => event.customerId === customerId);
    expect(events.map(({ type, actorUserId }) => [type, actorUserId]).sort()).toEqual([
      ['customer_blocked', member.id],
      ['customer_unblocked', member.id],
    ]);
  },
);

it('stops a pending assistant reply, and covers the business’s other numbers', async () => {
  const { project, channel } = await createAssistantProject(server);
  const profile = { phone: '+962795550177' };
  const { customerId } = await (await channel.startConversation(DELIVERY_QUESTION, profile)).readConversation();
  await project.owner.call('setCustomerBlocked', { customerId, blocked: true });
  const second = await (await connectTestChannel(server, project)).startConversation('مرحبا', profile);
  await server.runTasks();
  expect(server.graphApi.sentMessages).toEqual([]);
  expect(await second.readConversation()).toMatchObject({ customerId, status: 'closed', isBlocked: true });
});
