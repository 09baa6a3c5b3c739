import { expect, it } from 'vitest';
import { createAssistantProject, HOLDING_LINE } from '../../support/assistant-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { aiService } = server;

const HOURS_TEXT = { question: 'Opening hours?', answer: '9 to 5' };
const HOURS_REPLY = '*أوقات العمل؟*\n9 إلى 5';

const listSchemaNames = () => aiService.requests.map((request) => request.response_format.json_schema.name);

async function createFixture() {
  const { project, channel } = await createAssistantProject(server);
  return {
    ...project,
    saveEntry: (fields = {}) => project.owner.call('saveFaqEntry', { faqEntryId: 'hours', ...HOURS_TEXT, ...fields }),
    async askQuestion(text = 'متى تفتحون؟') {
      await server.runTasks();
      const { customer } = await channel.startConversation(text);
      await server.runTasks();
      return customer.getReceivedTexts().join();
    },
  };
}

it('translates an entry once, from its own text, when it is saved', async () => {
  const { saveEntry, askQuestion } = await createFixture();
  await saveEntry();
  expect(await askQuestion()).toBe(HOURS_REPLY);
  await saveEntry({ expectedRevision: 1 });
  expect(await askQuestion()).toBe(HOURS_REPLY);
  expect(listSchemaNames()).toEqual(['source_translation', 'customer_reply', 'customer_reply']);
  expect(JSON.parse(aiService.requests[0].messages[1].content)).toEqual(HOURS_TEXT);
});

it('translates an entry when a reply first needs it, and hands over while that fails', async () => {
  const { saveEntry, askQuestion } = await createFixture();
  aiService.enqueueResponse({ status: 500 }, { containing: 'source_translation', count: 2 });
  await saveEntry();
  expect([await askQuestion(), await askQuestion(), await askQuestion()]).toEqual([
    HOLDING_LINE,
    HOURS_REPLY,
    HOURS_REPLY,
  ]);
  expect(listSchemaNames().filter((name) => name === 'source_translation')).toHaveLength(3);
});

it("uses no translation that changes a number, and the owner's correction only until the original changes", async () => {
  const { saveEntry, askQuestion } = await createFixture();
  aiService.enqueueResponse({ content: { question: 'الدوام؟', answer: 'من 9 إلى 6' } });
  await saveEntry();
  expect(await askQuestion()).toBe(HOLDING_LINE);
  await saveEntry({ translation: { question: 'الدوام؟', answer: 'من 9 صباحاً إلى 5' } });
  expect(await askQuestion()).toBe('*الدوام؟*\nمن 9 صباحاً إلى 5');
  await saveEntry({ answer: '8 to 4' });
  expect(await askQuestion()).toBe('*أوقات العمل؟*\n8 إلى 4');
});

it('discards the translation of an entry that was edited during the request', async () => {
  const { saveEntry, askQuestion } = await createFixture();
  await saveEntry({ answer: '8 to 4' });
  aiService.setResponder(async () => void (aiService.requests.length === 1 && (await saveEntry())));
  expect(await askQuestion()).toBe(HOURS_REPLY);
});

it('translates only the passages without Arabic, and keeps a correction as long as its passage', async () => {
  const { owner, askQuestion, readDocument } = await createFixture();
  await owner.call('updateProject', { businessInfo: 'كاش أو visa\n\nParking is free' });
  expect(await askQuestion('Parking?')).toBe('المواقف مجاناً');
  await owner.call('updateProject', {
    passageTranslations: [{ passage: 'Parking is free', translation: 'الموقف مجاني' }],
  });
  await owner.call('updateProject', { businessInfo: 'Parking is free' });
  expect(await askQuestion('Parking?')).toBe('الموقف مجاني');
  expect(listSchemaNames()).toEqual(['source_translation', 'customer_reply', 'customer_reply']);
  await owner.call('updateProject', { businessInfo: '' });
  expect(await readDocument()).toMatchObject({ passageTranslations: [] });
});
