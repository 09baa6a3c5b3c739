import type { MetaChannelKind, MetaCustomer } from '@tafaddal/dev/fakes/graph/graph-store';
import type { CustomerContent } from '@tafaddal/dev/fakes/graph/webhook-sender';
import type { TestProject } from './test-project';
import type { TestServer } from './test-server';

/** Connects an account of the fake Graph API through `connectChannel`. Its assistant is off. */
export async function connectTestChannel(server: TestServer, project: TestProject, kind: MetaChannelKind = 'whatsapp') {
  const { graphApi } = server;
  const account = graphApi.createAccount(kind);
  const { channelId, ...setup } = await project.owner.call('connectChannel', account);

  function createCustomer(overrides: Partial<MetaCustomer> = {}) {
    const customer = graphApi.createCustomer(account, overrides);
    return {
      ...customer,
      /** Posts the webhook. Tasks, such as the assistant's reply, start with `server.runTasks()`. */
      sendMessage: (content: CustomerContent, sentAt?: Date) => graphApi.sendCustomerMessage(customer, content, sentAt),
      /** The texts that reached this customer. */
      getReceivedTexts: () =>
        graphApi.sentMessages.filter(({ customerId }) => customerId === customer.id).map(({ text }) => text),
    };
  }

  /** Posts the first message of a new customer. */
  async function startConversation(content: CustomerContent = 'مرحبا', overrides: Partial<MetaCustomer> = {}) {
    const customer = createCustomer(overrides);
    const firstWebhook = await customer.sendMessage(content);
    const { docs } = await project.ref.collection('conversations').where('customerExternalId', '==', customer.id).get();
    const conversationId = docs[0].id;
    const path = `conversations/${conversationId}`;
    return {
      conversationId,
      customer,
      firstWebhook,
      readConversation: () => project.readDocument(path),
      readMessage: (messageId: string) => project.readDocument(`${path}/messages/${messageId}`),
      /** Oldest first. */
      listMessages: async () =>
        (await project.listDocuments(`${path}/messages`)).sort((first, second) => first.sentAt - second.sentAt),
    };
  }

  return { id: channelId, ...setup, account, createCustomer, startConversation };
}
