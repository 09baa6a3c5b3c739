import type { ChannelKind } from '@tafaddal/domain';
import { connectTestChannel } from './test-channel';
import type { TestProject } from './test-project';
import type { TestServer } from './test-server';
import { connectWebchat } from './webchat-client';

async function startChat(server: TestServer, project: TestProject, kind: ChannelKind) {
  if (kind === 'webchat') {
    const visitor = await (await connectWebchat(project)).startVisitor();
    return {
      conversationId: visitor.conversationRef.id,
      sendMessage: visitor.sendMessage,
      readReceivedData: async () => JSON.stringify(await visitor.poll()),
    };
  }
  const { conversationId, customer } = await (await connectTestChannel(server, project, kind)).startConversation();
  return {
    conversationId,
    sendMessage: customer.sendMessage,
    readReceivedData: async () =>
      JSON.stringify(server.graphApi.sentMessages.filter(({ customerId }) => customerId === customer.id)),
  };
}

/** Connects a channel of any `kind`, with its assistant off, and sends the first message of a new customer. */
export async function createChannelCustomer(server: TestServer, project: TestProject, kind: ChannelKind) {
  const chat = await startChat(server, project, kind);
  const path = `conversations/${chat.conversationId}`;
  const { customerId, channelId } = await project.readDocument(path);
  return {
    ...chat,
    customerId,
    channelId,
    readConversation: () => project.readDocument(path),
    listTexts: async () => (await project.listDocuments(`${path}/messages`)).map(({ text }) => text).sort(),
    listActivities: async () =>
      (await project.listDocuments(`${path}/activities`)).sort((first, second) => first.createdAt - second.createdAt),
  };
}
