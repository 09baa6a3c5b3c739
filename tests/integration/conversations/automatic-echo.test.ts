import { MINUTE_MS, SECOND_MS } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { createAssistantProject, DELIVERY_QUESTION, enableAssistant } from '../../support/assistant-project';
import { connectTestChannel } from '../../support/test-channel';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { graphApi, clock } = server;
const { project } = await createAssistantProject(server);

const ARRIVAL_ORDERS = [
  ['question', 'echo'],
  ['echo', 'question'],
  ['echo', 'echo', 'question'],
].map((order) => ({ order }));

async function postInOrder(customer, order) {
  for (const step of order) {
    await (step === 'echo'
      ? graphApi.sendProviderAppReply(customer, 'نرد عليك بأقرب وقت')
      : customer.sendMessage(DELIVERY_QUESTION));
    clock.advance(2 * SECOND_MS);
  }
}

describe.each(['whatsapp', 'messenger', 'instagram'])('a greeting on %s', async (kind) => {
  const channel = await connectTestChannel(server, project, kind);
  await enableAssistant(server, project, channel.id);

  it.each(ARRIVAL_ORDERS)('is shown and leaves the question to the assistant: $order', async ({ order }) => {
    const customer = channel.createCustomer();
    await postInOrder(customer, order);
    const conversation = (await project.listDocuments('conversations')).find(
      ({ customerExternalId }) => customerExternalId === customer.id,
    );
    expect(conversation).toMatchObject({
      status: 'bot',
      openedBy: 'customer',
      unreadCount: 1,
      lastPreview: DELIVERY_QUESTION,
    });
    const messages = await project.listDocuments(`conversations/${conversation.id}/messages`);
    expect(messages.filter(({ isAutomatic }) => isAutomatic)).toHaveLength(order.length - 1);
    await server.runTasks();
    expect(customer.getReceivedTexts()).toHaveLength(1);
  });
});

it('recognizes a greeting that arrives after later messages', async () => {
  const { channel } = await createAssistantProject(server);
  const { customer, readConversation } = await channel.startConversation();
  const greetedAt = new Date(+clock.now() + SECOND_MS);
  clock.advance(MINUTE_MS);
  await customer.sendMessage(DELIVERY_QUESTION);
  await graphApi.sendProviderAppReply(customer, 'نرد عليك بأقرب وقت', greetedAt);
  expect(await readConversation()).toMatchObject({ status: 'bot' });
});

describe('without the assistant', async () => {
  const channel = await connectTestChannel(server, project);

  it.each(ARRIVAL_ORDERS)('an away message keeps the wait and its time: $order', async ({ order }) => {
    const { customer, readConversation } = await channel.startConversation();
    const { waitingSince, alertDueAt } = await readConversation();
    clock.advance(5 * MINUTE_MS);
    await postInOrder(customer, order);
    expect(await readConversation()).toMatchObject({ status: 'waiting', waitingSince, alertDueAt, unreadCount: 2 });
  });

  it('a typed reply stands although the customer responds to it quickly', async () => {
    const { customer, readConversation } = await channel.startConversation();
    clock.advance(MINUTE_MS);
    await graphApi.sendProviderAppReply(customer, 'كم كيلو؟');
    clock.advance(8 * SECOND_MS);
    await customer.sendMessage('اثنين');
    expect(await readConversation()).toMatchObject({ status: 'assigned', answeredSequence: 1 });
  });
});
