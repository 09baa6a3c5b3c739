import { CHANNEL_KINDS, SECOND_MS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { createAssistantProject, DELIVERY_ANSWER, DELIVERY_QUESTION } from '../../support/assistant-project';
import { createChannelCustomer } from '../../support/channel-customer';
import { getOutcome } from '../../support/expect-refusal';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

it.each(CHANNEL_KINDS)(
  'keeps notes on %s from the customer, previews and the AI service, and answers nothing',
  async (kind) => {
    const { project } = await createAssistantProject(server);
    const { owner } = project;
    const customer = await createChannelCustomer(server, project, kind);
    const { conversationId, customerId, channelId } = customer;
    const before = await customer.readConversation();
    const note = { conversationId, noteId: 'note', text: 'PRIVATE debt' };
    await owner.call('addNote', note);
    await owner.call('addNote', note);
    expect(await getOutcome(owner.call('addNote', { ...note, text: 'other' }))).toBe('edit_conflict');
    expect(await customer.listActivities()).toMatchObject([{ type: 'note', text: note.text, actorUserId: owner.id }]);
    expect(await customer.readConversation()).toEqual({ ...before, status: 'waiting', answeredSequence: 0 });

    const { id: assigneeId } = await project.insertMember({ permissions: ['inbox'] });
    await owner.call('saveCustomer', { customerId, name: 'Huda', phone: null, note: 'PRIVATE allergy' });
    await owner.call('assignConversation', { conversationId, assigneeId, note: { noteId: 'second', text: note.text } });
    await server.runTasks();
    await owner.call('setChannelAssistant', { channelId, enabled: true });
    await owner.call('closeConversation', { conversationId });
    await customer.sendMessage(DELIVERY_QUESTION);
    await server.runTasks();
    await owner.call('assistantAsk', { text: 'show the conversation with Huda' });

    const receivedData = await customer.readReceivedData();
    expect(receivedData).toContain(DELIVERY_ANSWER);
    const { aiService, graphApi, pushGateway } = server;
    const { customerNote, ...conversation } = await customer.readConversation();
    expect(customerNote).toBe('PRIVATE allergy');
    expect(
      JSON.stringify([receivedData, conversation, aiService.requests, graphApi.requests, pushGateway.notifications]),
    ).not.toContain('PRIVATE');
    expect((await customer.listActivities()).filter(({ text }) => text)).toHaveLength(2);
    expect(await customer.listTexts()).not.toContain(note.text);
  },
);

it('records who assigned, took over, closed and reopened, once for a repeated request', async () => {
  const project = await createTestProject(server);
  const { owner } = project;
  const member = await project.insertMember({ permissions: ['inbox'] });
  const { conversationId, listActivities } = await createChannelCustomer(server, project, 'whatsapp');
  for (const [caller, name, input] of [
    [owner, 'assignConversation', { assigneeId: member.id }],
    [owner, 'takeOverConversation', {}],
    [member, 'sendMessage', { messageId: 'reply', text: 'أهلاً' }],
    [member, 'closeConversation', {}],
    [owner, 'takeOverConversation', {}],
  ] as const) {
    server.clock.advance(SECOND_MS);
    await caller.call(name, { conversationId, ...input });
    await caller.call(name, { conversationId, ...input });
  }
  expect(await listActivities()).toMatchObject([
    { type: 'assigned', actorUserId: owner.id, assigneeId: member.id },
    { type: 'taken_over', actorUserId: owner.id },
    { type: 'taken_over', actorUserId: member.id },
    { type: 'closed', actorUserId: member.id },
    { type: 'reopened', actorUserId: owner.id },
  ]);
});

it('keeps a standing note through an edit that omits it, and clears its copies', async () => {
  const project = await createTestProject(server);
  const { customerId, readConversation } = await createChannelCustomer(server, project, 'whatsapp');
  for (const [fields, customerNote] of [
    [{ note: 'حساسية' }, 'حساسية'],
    [{ name: 'هدى علي' }, 'حساسية'],
    [{ note: '' }, ''],
  ] as const) {
    await project.owner.call('saveCustomer', { customerId, name: 'هدى', phone: null, ...fields });
    await server.runTasks();
    expect(await readConversation()).toMatchObject({ customerNote });
  }
});
