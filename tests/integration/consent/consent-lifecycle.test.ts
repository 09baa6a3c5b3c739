import { createAiDisclosure } from '@tafaddal/functions/src/infrastructure/ai/ai-disclosure';
import { describe, expect, it } from 'vitest';
import {
  createAssistantProject,
  DELIVERY_QUESTION,
  grantConsent,
  outdateConsent,
} from '../../support/assistant-project';
import { expectRefusal } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { aiDisclosure } = server.dependencies;

describe('disclosure', () => {
  it('names the provider and its host', async () => {
    const { owner } = await createTestProject(server);
    expect(await owner.call('getAiDisclosure')).toMatchObject({
      providerName: 'Example AI',
      providerHost: new URL(server.aiService.url).host,
    });
  });

  it.each([
    [{ AI_BASE_URL: 'https://ai.example.com/v2' }, true],
    [{ AI_BASE_URL: 'https://other.example.com/v1' }, false],
    [{ AI_PROVIDER_NAME: 'Other AI' }, false],
  ])('after the change %o, keeps its id: %s', (change, isSameId) => {
    const settings = { AI_BASE_URL: 'https://ai.example.com/v1', AI_PROVIDER_NAME: 'Example AI' };
    const [before, after] = [settings, { ...settings, ...change }].map(createAiDisclosure);
    expect(before.disclosureId === after.disclosureId).toBe(isSameId);
  });

  it.each(['grantAiConsent', 'setMemberAiConsent'] as const)('%s refuses an outdated disclosure', async (name) => {
    const { owner } = await createTestProject(server);
    await expectRefusal(owner.call(name, { disclosureId: 'v1-previous-provider' }), 'ai_disclosure_outdated');
  });
});

describe('approval', () => {
  it("is recorded once, and counts as the owner's own", async () => {
    const project = await createTestProject(server);
    await grantConsent(server, project);
    const consent = { aiConsentAt: server.clock.now(), aiDisclosureId: aiDisclosure.disclosureId };
    await grantConsent(server, project);
    expect(await project.readDocument()).toMatchObject({ ...consent, aiConsentUserId: project.owner.id });
    expect(await project.readDocument(`members/${project.owner.id}`)).toMatchObject(consent);
    const auditEvents = await project.listDocuments('auditEvents');
    expect(auditEvents.filter(({ type }) => type === 'ai_consent_granted')).toMatchObject([
      { subjectLabel: 'Example AI' },
    ]);
  });

  it.each([
    ['a withdrawal', (project) => project.owner.call('withdrawAiConsent')],
    ['a change of provider', outdateConsent],
  ])('turns no channel back on after %s', async (_cause, invalidateConsent) => {
    const { project, channel } = await createAssistantProject(server);
    await invalidateConsent(project);
    await grantConsent(server, project);
    const conversation = await channel.startConversation(DELIVERY_QUESTION);
    await server.runTasks();
    expect(server.aiService.requests).toEqual([]);
    expect(await conversation.readConversation()).toMatchObject({ status: 'waiting', handoverReason: 'assistant_off' });
  });
});

describe('withdrawal', () => {
  it('moves 2,000 bot conversations to waiting, and no other', async () => {
    const { project, channel } = await createAssistantProject(server);
    const assignedId = await project.insertConversation({ status: 'assigned', channelId: channel.id });
    const { id, ...template } = await project.readDocument(`conversations/${assignedId}`);
    const conversations = project.ref.collection('conversations');
    await insertDocuments(conversations, Array(2000).fill({ ...template, status: 'bot' }));
    expect(await project.owner.call('getAiUsage')).toMatchObject({ botConversationCount: 2000 });

    const manager = await project.insertMember({ permissions: ['settings'] });
    await manager.call('withdrawAiConsent');
    expect(await project.readDocument(`channels/${channel.id}`)).toMatchObject({ assistantEnabled: false });
    await server.runTasks();

    const waiting = conversations.where('status', '==', 'waiting');
    expect((await waiting.count().get()).data().count).toBe(2000);
    expect((await waiting.limit(1).get()).docs[0].get('handoverReason')).toBe('consent_withdrawn');
    expect(await project.readDocument(`conversations/${assignedId}`)).toMatchObject({ status: 'assigned' });
    expect(server.graphApi.sentMessages).toEqual([]);
  });

  it('leaves conversations with an assistant that was turned on again before its task ran', async () => {
    const { project, channel } = await createAssistantProject(server);
    await project.owner.call('withdrawAiConsent');
    await grantConsent(server, project);
    await project.owner.call('setChannelAssistant', { channelId: channel.id, enabled: true });
    const conversation = await channel.startConversation(DELIVERY_QUESTION);
    await server.runTasks();
    expect(await conversation.readConversation()).toMatchObject({ status: 'bot' });
  });

  it.each([
    ['withdrawAiConsent', { own: 'cancelled', other: 'cancelled', finished: 'done' }],
    ['setMemberAiConsent', { own: 'cancelled', other: 'proposed', finished: 'done' }],
  ] as const)('through %s cancels the proposed actions that depend on it', async (name, expectedStates) => {
    const { project } = await createAssistantProject(server);
    const actions = project.ref.collection('assistantActions');
    await actions.doc('own').create({ userId: project.owner.id, state: 'proposed' });
    await actions.doc('other').create({ userId: 'other-member', state: 'proposed' });
    await actions.doc('finished').create({ userId: project.owner.id, state: 'done' });
    await project.owner.call(name, { disclosureId: null });
    await server.runTasks();
    const states = (await project.listDocuments('assistantActions')).map(({ id, state }) => [id, state]);
    expect(Object.fromEntries(states)).toEqual(expectedStates);
  });
});
