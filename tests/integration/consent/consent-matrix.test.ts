import { HOUR_MS } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import {
  DELIVERY_ANSWER,
  DELIVERY_QUESTION,
  grantConsent,
  ORDER_REQUEST,
  outdateConsent,
  saveOrderedItems,
} from '../../support/assistant-project';
import { getOutcome } from '../../support/expect-refusal';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';
import { connectWebchat } from '../../support/webchat-client';

const server = await startTestServer();
const project = await createTestProject(server);
const { owner } = project;
const employee = await project.insertMember({ permissions: ['inbox', 'settings'] });
await owner.call('saveFaqEntry', { question: DELIVERY_QUESTION, answer: DELIVERY_ANSWER });
await saveOrderedItems(project);

const CONSENT_STEPS = {
  // Declining calls no operation: the owner reads the disclosure and leaves.
  decline: () => owner.call('getAiDisclosure'),
  grant: () => grantConsent(server, project),
  withdraw: () => owner.call('withdrawAiConsent'),
  outdate: () => outdateConsent(project),
};

const CONSENT_STATES = [
  { state: 'never asked', steps: [], isValid: false },
  { state: 'declined', steps: ['decline'], isValid: false },
  { state: 'granted', steps: ['grant'], isValid: true },
  { state: 'withdrawn', steps: ['grant', 'withdraw'], isValid: false },
  { state: 'granted again', steps: ['grant', 'withdraw', 'grant'], isValid: true },
  { state: 'outdated', steps: ['grant', 'outdate'], isValid: false },
];

async function connectChannel(kind) {
  if (kind === 'webchat') {
    const { channelId, startVisitor } = await connectWebchat(project);
    const startCustomer = async () => {
      const { conversationRef, sendMessage, listTexts } = await startVisitor(DELIVERY_QUESTION);
      const countReplies = async () => (await listTexts()).filter((text) => text !== DELIVERY_QUESTION).length;
      return { conversationRef, sendMessage, countReplies };
    };
    return { kind, channelId, startCustomer };
  }
  const { id: channelId, startConversation } = await connectTestChannel(server, project, kind);
  const startCustomer = async () => {
    const { conversationId, customer } = await startConversation(DELIVERY_QUESTION);
    return {
      conversationRef: project.ref.collection('conversations').doc(conversationId),
      sendMessage: customer.sendMessage,
      countReplies: async () => customer.getReceivedTexts().length,
    };
  };
  return { kind, channelId, startCustomer };
}

const channels = [];
const customers = [];
for (const kind of ['whatsapp', 'instagram', 'messenger', 'webchat']) {
  const channel = await connectChannel(kind);
  channels.push(channel);
  for (const status of ['bot', 'waiting', 'assigned', 'closed']) {
    customers.push({ kind, status, ...(await channel.startCustomer()) });
  }
}

/** Writes switches and statuses directly, so that combinations which no operation allows are covered too. */
async function resetProject(steps: string[], assistantEnabled: boolean) {
  await project.ref.update({ aiConsentAt: null, aiDisclosureId: null });
  for (const step of steps) await CONSENT_STEPS[step]();
  await server.deleteTasks();
  const batch = server.db.batch();
  for (const { channelId } of channels) {
    batch.update(project.ref.collection('channels').doc(channelId), { assistantEnabled });
  }
  for (const { conversationRef, status } of customers) {
    const answeredSequence = (await conversationRef.get()).get('inboundSequence');
    batch.update(conversationRef, { status, topic: null, draftId: null, answeredSequence });
  }
  await batch.commit();
}

const runReplyTasks = () => server.runTasks({ type: 'generateAssistantReply' });

async function readOutcome({ conversationRef, countReplies, earlierReplyCount = 0 }) {
  const [snapshot, replyCount] = await Promise.all([conversationRef.get(), countReplies()]);
  return `${snapshot.get('status')}, replies=${replyCount - earlierReplyCount}`;
}

const repeatForEveryKind = (value) => ({ whatsapp: value, instagram: value, messenger: value, webchat: value });

const OUTCOMES_WHEN_ACTIVE = {
  new: 'bot, replies=1',
  bot: 'bot, replies=1',
  closed: 'bot, replies=1',
  waiting: 'waiting, replies=0',
  assigned: 'assigned, replies=0',
  returned: 'bot, replies=1',
};
const OUTCOMES_WHEN_INACTIVE = {
  new: 'waiting, replies=0',
  bot: 'waiting, replies=0',
  closed: 'waiting, replies=0',
  waiting: 'waiting, replies=0',
  assigned: 'assigned, replies=0',
  returned: 'assigned, replies=0',
};

describe.each(CONSENT_STATES)('with consent $state', ({ steps, isValid }) => {
  it.each([true, false])('and assistantEnabled=%s, answers only if both allow it', async (assistantEnabled) => {
    await resetProject(steps, assistantEnabled);
    const outcomes = { whatsapp: {}, instagram: {}, messenger: {}, webchat: {} };
    const cases = await Promise.all(
      customers.map(async (customer) => ({ ...customer, earlierReplyCount: await customer.countReplies() })),
    );
    await Promise.all(cases.map(({ sendMessage }) => sendMessage(DELIVERY_QUESTION)));
    for (const { kind, startCustomer } of channels) cases.push({ kind, status: 'new', ...(await startCustomer()) });
    await runReplyTasks();
    for (const customer of cases) {
      outcomes[customer.kind][customer.status] = await readOutcome(customer);
    }
    for (const customer of cases.filter(({ status }) => status === 'assigned')) {
      await getOutcome(owner.call('returnConversationToAssistant', { conversationId: customer.conversationRef.id }));
      await runReplyTasks();
      outcomes[customer.kind].returned = await readOutcome(customer);
    }

    const isActive = isValid && assistantEnabled;
    expect(outcomes).toEqual(repeatForEveryKind(isActive ? OUTCOMES_WHEN_ACTIVE : OUTCOMES_WHEN_INACTIVE));
    expect(server.aiService.requests).toHaveLength(isActive ? 16 : 0);
  });

  it.each([true, false])(
    'and assistantEnabled=%s, answers in Waiting after hours only if both allow it',
    async (assistantEnabled) => {
      await resetProject(steps, assistantEnabled);
      server.clock.advance(14 * HOUR_MS);
      const replyCount = isValid && assistantEnabled ? 1 : 0;
      for (const customer of customers.filter(({ status }) => status === 'waiting')) {
        const earlierReplyCount = await customer.countReplies();
        await customer.sendMessage(DELIVERY_QUESTION);
        await runReplyTasks();
        expect(await readOutcome({ ...customer, earlierReplyCount })).toBe(`waiting, replies=${replyCount}`);
      }
      expect(server.aiService.requests).toHaveLength(4 * replyCount);
    },
  );

  it.each([true, false])('and assistantEnabled=%s, drafts an order only if both allow it', async (assistantEnabled) => {
    await resetProject(steps, assistantEnabled);
    const buyers = customers.filter(({ status }) => status === 'bot');
    await Promise.all(buyers.map(({ sendMessage }) => sendMessage(ORDER_REQUEST)));
    await runReplyTasks();
    const snapshots = await server.db.getAll(...buyers.map(({ conversationRef }) => conversationRef));
    const expectedCount = isValid && assistantEnabled ? 4 : 0;
    expect(snapshots.filter((snapshot) => snapshot.get('draftId'))).toHaveLength(expectedCount);
    expect(server.aiService.requests).toHaveLength(expectedCount);
  });

  it('gates the translation of a saved entry and passage', async () => {
    await resetProject(steps, false);
    const { faqEntryId } = await owner.call('saveFaqEntry', { question: 'Parking?', answer: 'Free' });
    await owner.call('updateProject', { businessInfo: 'Free parking' });
    await server.runTasks({ type: 'translateSources' });
    await owner.call('deleteFaqEntry', { faqEntryId });
    await owner.call('updateProject', { businessInfo: '' });
    expect(server.aiService.requests).toHaveLength(isValid ? 2 : 0);
  });

  it('gates the preview and the channel switch', async () => {
    await resetProject(steps, false);
    const expected = isValid ? 'succeeded' : 'ai_consent_required';
    expect(await getOutcome(employee.call('previewAssistantReply', { text: DELIVERY_QUESTION }))).toBe(expected);
    for (const { channelId } of channels) {
      expect(await getOutcome(employee.call('setChannelAssistant', { channelId, enabled: true }))).toBe(expected);
    }
    expect(server.aiService.requests).toHaveLength(isValid ? 1 : 0);
    expect(server.graphApi.sentMessages).toEqual([]);
  });

  it("gates the in-app assistant on the member's own consent as well", async () => {
    await resetProject(steps, false);
    const askAssistant = () => getOutcome(employee.call('assistantAsk', { text: 'من ينتظر؟' }));
    await employee.call('setMemberAiConsent', { disclosureId: null });
    const absent = await askAssistant();
    await employee.call('setMemberAiConsent', server.dependencies.aiDisclosure);
    const granted = await askAssistant();
    await project.ref.collection('members').doc(employee.id).update({ aiDisclosureId: 'v1-previous-provider' });
    const outdated = await askAssistant();

    expect([absent, granted, outdated]).toEqual(
      isValid
        ? ['member_ai_consent_required', 'succeeded', 'member_ai_consent_required']
        : Array(3).fill('ai_consent_required'),
    );
    expect(server.aiService.requests).toHaveLength(isValid ? 1 : 0);
  });
});
