import { createModelPlan } from '@tafaddal/dev/fakes/ai/answer-customer';
import { PROVIDER_SAMPLES } from '@tafaddal/dev/console/page/provider-samples';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import {
  createAssistantProject,
  DELIVERY_QUESTION,
  DELIVERY_REPLY,
  enableAssistant,
  HOLDING_LINE,
  WHATSAPP_DELIVERY_REPLY,
} from '../../support/assistant-project';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { aiService, graphApi, clock } = server;
const { project, channel: whatsapp } = await createAssistantProject(server);
const messenger = await connectTestChannel(server, project, 'messenger');
await enableAssistant(server, project, messenger.id);
const saveCake = (price) => project.owner.call('saveCatalogItem', { catalogItemId: 'cake', name: 'تورتة', price });
await saveCake(160);

const CAKE_REPLY = 'تورتة: 160 ر.س';
const HANDOVER_REQUEST = 'أبغى أكلم موظف';

const createRawContent = (fields) => ({ type: 'raw', fields }) as const;
const createPriceQuestion = (fields) => createRawContent({ type: 'text', text: { body: 'بكم؟' }, ...fields });
const getLastUserContent = () => JSON.parse(aiService.requests.at(-1).messages[1].content);

/** Starts a conversation in which the assistant runs after each message. */
async function startDialogue(content, channel = whatsapp) {
  const conversation = await channel.startConversation(content);
  await server.runTasks();
  const sendMessage = (nextContent) => conversation.customer.sendMessage(nextContent).then(() => server.runTasks());
  return { ...conversation, sendMessage, listReplies: conversation.customer.getReceivedTexts };
}

it('answers several questions with one request, from the data as it is after the request', async () => {
  aiService.setResponder(() => saveCake(170).then(() => undefined));
  const dialogue = await startDialogue(
    `السلام عليكم، بكم 2 تورتة؟ ${DELIVERY_QUESTION} فاتحين الجمعة؟ هل تبيعون دراجات؟`,
  );
  await saveCake(160);
  expect(aiService.requests).toHaveLength(1);
  expect(dialogue.listReplies()[0].split('\n\n')).toEqual([
    'وعليكم السلام ورحمة الله وبركاته.',
    WHATSAPP_DELIVERY_REPLY,
    'تورتة: 170 ر.س × 2 = 340 ر.س\nمجموع الأصناف: 340 ر.س',
    'أوقات العمل:\nالجمعة 18 يناير: مغلق',
    HOLDING_LINE,
  ]);
  expect((await dialogue.listMessages())[1].sources.map(({ title }) => title)).toEqual([
    DELIVERY_QUESTION,
    'تورتة',
    '',
  ]);
  expect(await dialogue.readConversation()).toMatchObject({ status: 'waiting', handoverReason: 'no_answer' });
});

it('answers a question before a request for a person, and an FAQ question that reads like one', async () => {
  const { customer, readConversation } = await whatsapp.startConversation(DELIVERY_QUESTION);
  await customer.sendMessage(HANDOVER_REQUEST);
  await server.runTasks();
  expect(customer.getReceivedTexts()).toEqual([`${WHATSAPP_DELIVERY_REPLY}\n\n${HOLDING_LINE}`]);
  expect(await readConversation()).toMatchObject({ handoverReason: 'customer_request' });

  const question = 'ممكن أكلم المدير؟';
  expect((await startDialogue(question)).listReplies()).toEqual([HOLDING_LINE]);
  await project.owner.call('saveFaqEntry', { question, answer: 'يستقبلكم كل أحد.' });
  expect((await startDialogue(question)).listReplies()).toEqual([`*${question}*\nيستقبلكم كل أحد.`]);
});

describe('the topic', () => {
  it.each([
    ['lasts 59 minutes', () => clock.advance(59 * MINUTE_MS), ['delivery']],
    ['ends after an hour', () => clock.advance(HOUR_MS), []],
    ['ends with the conversation', (conversationId) => project.owner.call('closeConversation', { conversationId }), []],
  ])('%s', async (_description, interrupt, expected) => {
    const { conversationId, sendMessage } = await startDialogue(DELIVERY_QUESTION);
    await interrupt(conversationId);
    await sendMessage('بكم؟');
    expect(getLastUserContent().currentTopicSourceIds).toEqual(expected);
  });

  it('is that of a quoted reply', async () => {
    const { sendMessage, listReplies } = await startDialogue('بكم التورتة؟');
    await sendMessage(DELIVERY_QUESTION);
    await sendMessage(createPriceQuestion({ context: { id: graphApi.sentMessages[0].id } }));
    expect(listReplies()).toEqual([CAKE_REPLY, WHATSAPP_DELIVERY_REPLY, CAKE_REPLY]);
  });

  it('is the headline of an ad that was opened before the message, for one reply', async () => {
    const { sendMessage } = await startDialogue(DELIVERY_QUESTION, messenger);
    await sendMessage(PROVIDER_SAMPLES.messenger['Open an ad without writing']);
    aiService.enqueueResponse({ content: createModelPlan({ prices: [{ id: 'cake', qty: 0 }] }) });
    await sendMessage('بكم؟');
    expect(getLastUserContent()).toMatchObject({ message: 'عرض الكنافة النابلسية\nبكم؟', currentTopicSourceIds: [] });
    await sendMessage('شكراً');
    expect(getLastUserContent().message).toBe('شكراً');
  });

  it.each([
    {
      origin: 'a WhatsApp ad',
      content: createPriceQuestion({
        referral: { headline: 'التورتة', body: 'طازجة', source_url: 'https://ads.example/1' },
      }),
      referral: { headline: 'التورتة', body: 'طازجة', link: 'https://ads.example/1' },
      expectedReply: CAKE_REPLY,
    },
    {
      origin: 'a WhatsApp product',
      content: createPriceQuestion({ context: { id: 'wamid.1', referred_product: { product_retailer_id: 'sku-7' } } }),
      referral: { productId: 'sku-7' },
    },
    {
      origin: 'a Messenger ad',
      channel: messenger,
      content: createRawContent({
        text: 'بكم؟',
        referral: { source: 'ADS', ads_context_data: { ad_title: 'التورتة' } },
      }),
      referral: { headline: 'التورتة' },
      expectedReply: CAKE_REPLY,
    },
    {
      origin: 'a Messenger product',
      channel: messenger,
      content: createRawContent({ text: 'بكم؟', referral: { product: { id: '77' } } }),
      referral: { productId: '77' },
    },
  ])('is cleared by $origin, which is stored', async ({ channel, content, referral, expectedReply = HOLDING_LINE }) => {
    const { sendMessage, listReplies, listMessages } = await startDialogue(DELIVERY_QUESTION, channel);
    clock.advance(MINUTE_MS);
    await sendMessage(content);
    expect(getLastUserContent().currentTopicSourceIds).toEqual([]);
    expect(listReplies()[1]).toBe(expectedReply);
    expect((await listMessages())[2].referral).toEqual({
      headline: '',
      body: '',
      link: '',
      productId: '',
      ...referral,
    });
  });
});

describe('content other than a plain question', () => {
  it('ignores a thumbs-up and answers again after it, but otherwise hands over instead of repeating', async () => {
    const { sendMessage, listReplies, readConversation } = await startDialogue(DELIVERY_QUESTION, messenger);
    await sendMessage(createRawContent({ attachments: [{ type: 'image', payload: { sticker_id: 1 } }] }));
    await sendMessage('👍🏽');
    expect(await readConversation()).toMatchObject({ status: 'bot', replyDueAt: null });
    await sendMessage(DELIVERY_QUESTION);
    await sendMessage(DELIVERY_QUESTION);
    expect(listReplies()).toEqual([DELIVERY_REPLY, DELIVERY_REPLY, HOLDING_LINE]);
    expect(aiService.requests).toHaveLength(3);
  });

  it('answers a text reply to a story, without the earlier topic', async () => {
    const { sendMessage, listReplies } = await startDialogue('بكم التورتة؟', messenger);
    await sendMessage(createRawContent({ text: DELIVERY_QUESTION, reply_to: { story: { id: '1' } } }));
    expect(getLastUserContent().currentTopicSourceIds).toEqual([]);
    expect(listReplies()).toEqual([CAKE_REPLY, DELIVERY_REPLY]);
  });

  it.each([
    ['photo', 'النزيف مش بيقف', 'urgent', HOLDING_LINE],
    ['document', DELIVERY_QUESTION, 'unsupported_content', `${WHATSAPP_DELIVERY_REPLY}\n\n${HOLDING_LINE}`],
  ])('reads the caption of a %s, and hands over', async (type, caption, handoverReason, expectedReply) => {
    const { listReplies, readConversation } = await startDialogue({ type, caption });
    expect(listReplies()).toEqual([expectedReply]);
    expect(await readConversation()).toMatchObject({ status: 'waiting', handoverReason });
    expect(getLastUserContent().message).toBe(caption);
  });

  it('answers a question, and hands over the location that follows it', async () => {
    const { customer, readConversation } = await whatsapp.startConversation(DELIVERY_QUESTION);
    await customer.sendMessage({ type: 'location', latitude: 24.7, longitude: 46.7, name: 'البيت' });
    await server.runTasks();
    expect(getLastUserContent().message).toBe(DELIVERY_QUESTION);
    expect(customer.getReceivedTexts()).toEqual([`${WHATSAPP_DELIVERY_REPLY}\n\n${HOLDING_LINE}`]);
    expect(await readConversation()).toMatchObject({ status: 'waiting', handoverReason: 'unsupported_content' });
  });
});

describe('at night', () => {
  it('answers in Waiting until the opening, with the same timer and no second holding line', async () => {
    clock.advance(14 * HOUR_MS);
    const { customer, sendMessage, listReplies, readConversation } = await startDialogue(HANDOVER_REQUEST);
    const { status, waitingSince, alertDueAt, handoverReason } = await readConversation();
    clock.advance(MINUTE_MS);
    await sendMessage('هل تبيعون دراجات؟');
    await customer.sendMessage(DELIVERY_QUESTION);
    await sendMessage('بكم التورتة؟');
    clock.advance(7 * HOUR_MS);
    await sendMessage(DELIVERY_QUESTION);
    expect(listReplies()).toEqual([
      expect.stringContaining('اليوم الخميس الساعة 9:00 صباحاً'),
      `${WHATSAPP_DELIVERY_REPLY}\n\n${CAKE_REPLY}`,
    ]);
    expect(await readConversation()).toMatchObject({
      status,
      waitingSince,
      alertDueAt,
      handoverReason,
      unreadCount: 5,
    });
  });

  it('answers a message that arrived during a slow request, after the holding line', async () => {
    clock.advance(14 * HOUR_MS);
    const { customer } = await whatsapp.startConversation(DELIVERY_QUESTION);
    aiService.setResponder(async () => {
      clock.advance(13 * SECOND_MS);
      if (aiService.requests.length === 1) await customer.sendMessage('بكم التورتة؟').then(() => server.runTasks());
      return undefined;
    });
    await server.runTasks();
    expect(customer.getReceivedTexts()).toEqual([expect.stringContaining(WHATSAPP_DELIVERY_REPLY), CAKE_REPLY]);
    expect(aiService.requests).toHaveLength(2);
  });

  it('sends the AI service none of the messages that arrived in Waiting by day', async () => {
    const { sendMessage } = await startDialogue(HANDOVER_REQUEST);
    await sendMessage('طلبي ناقص');
    clock.advance(14 * HOUR_MS);
    await sendMessage(DELIVERY_QUESTION);
    expect(getLastUserContent().message).toBe(DELIVERY_QUESTION);
  });
});

it("answers an urgent message with the clinic's default or own reply, once, also in Waiting at night", async () => {
  const clinic = await createTestProject(server, { type: 'clinic' });
  const channel = await connectTestChannel(server, clinic);
  await enableAssistant(server, clinic, channel.id);
  const dayDialogue = await startDialogue('النزيف مش بيقف', channel);
  expect(dayDialogue.listReplies()).toEqual([expect.stringContaining('أقرب قسم طوارئ')]);

  await clinic.owner.call('updateProject', { urgentReply: 'اتصل بالطبيب المناوب.' });
  clock.advance(14 * HOUR_MS);
  const nightDialogue = await startDialogue(HANDOVER_REQUEST, channel);
  await nightDialogue.sendMessage('النزيف مش بيقف');
  await nightDialogue.sendMessage('النزيف زاد');
  expect(nightDialogue.listReplies().slice(1)).toEqual([
    expect.stringMatching(/^اتصل بالطبيب المناوب\.\n\n.*9:00 صباحاً/),
  ]);
  for (const { readConversation } of [dayDialogue, nightDialogue]) {
    expect(await readConversation()).toMatchObject({ status: 'waiting', handoverReason: 'urgent' });
  }
});
