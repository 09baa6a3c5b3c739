import { randomBytes, randomUUID } from 'node:crypto';
import type { TestProject } from './test-project';

/** Connects a web chat, and calls its visitor API as the chat page does. */
export async function connectWebchat(project: TestProject) {
  const { channelId, chatUrl } = await project.owner.call('connectChannel', { kind: 'webchat' });

  function request(path: string, { body, headers }: { body?: object; headers?: object } = {}) {
    return fetch(`${chatUrl}/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }

  const requestToken = (clientIp = randomBytes(4).join('.')) =>
    request('visitors', { body: {}, headers: { 'x-forwarded-for': clientIp } });

  /** Sends the first message of a new visitor. */
  async function startVisitor(text = 'مرحبا') {
    const { token } = await (await requestToken()).json();
    const call = (path: string, body?: object) =>
      request(path, { body, headers: { authorization: `Bearer ${token}` } });
    const sendMessage = (messageText: string, id: string = randomUUID()) => call('messages', { id, text: messageText });
    const poll = async (since?: string) => (await call(since ? `messages?since=${since}` : 'messages')).json();
    await sendMessage(text, 'first');
    const { docs } = await project.ref
      .collection('conversations')
      .where('customerExternalId', '==', token.split('.')[0])
      .get();
    return {
      token,
      conversationRef: docs[0].ref,
      call,
      sendMessage,
      poll,
      listTexts: async (since?: string) => (await poll(since)).messages.map((message) => message.text),
      sendStaffReply: (fields: object) =>
        project.owner.call('sendMessage', { conversationId: docs[0].id, messageId: randomUUID(), text: '', ...fields }),
    };
  }

  return { channelId, chatUrl, request, requestToken, startVisitor };
}
