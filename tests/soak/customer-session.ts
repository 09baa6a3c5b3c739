import { setTimeout as sleep } from 'node:timers/promises';
import type { SoakProject } from './soak-project';
import { AUTOMATIC_ECHO_TEXT, retryRequest, type SoakRun } from './soak-run';

const REPLY_TIMEOUT_MS = 20_000;
const FAQ_QUESTIONS = ['كم سعر كيلو الكنافة؟', 'هل عندكم توصيل؟', 'ما هي طرق الدفع؟', 'أين يقع المحل؟'];
const HANDOVER_QUESTIONS = [
  { name: 'Customer request for an employee', probability: 0.04, text: 'بدي أحكي مع موظف.' },
  { name: 'Customer question outside the FAQ', probability: 0.04, text: 'هل تبيعون دراجات هوائية؟' },
];
const PAIRINGS = [
  { name: 'Customer messages reordered', probability: 0.05, isConcurrent: false },
  { name: 'Customer messages sent concurrently', probability: 0.03, isConcurrent: true },
];
const INTERRUPTION = [{ name: 'Take-over during a reply', probability: 0.02 }];
const AUTOMATIC_ECHOES = [
  { name: 'Automatic echo before the message', probability: 0.04, isFirst: true },
  { name: 'Automatic echo after the message', probability: 0.04, isFirst: false },
];
/** A business's greeting is far likelier than its away message. */
const GREETING_ECHOES = AUTOMATIC_ECHOES.map((echo) => ({ ...echo, probability: 0.25 }));
const ABANDONMENT = [{ name: 'Last message left unanswered by its assignee', probability: 0.25 }];

/** The refusals that a removal, a withdrawal or a concurrent transition causes. */
const EXPECTED_REASONS = ['permission_denied', 'ai_consent_required', 'channel_assistant_off', 'invalid_transition'];

const STAFF_PLANS = [
  [],
  ['sendMessage'],
  ['takeOverConversation', 'returnConversationToAssistant'],
  ['sendMessage', 'returnConversationToAssistant'],
  ['sendMessage', 'closeConversation'],
];

/** Calls `operationNames` in order as one employee, until one is refused. */
async function runStaffPlan(
  run: SoakRun,
  project: SoakProject,
  operationNames: string[],
  input: { conversationId: string; text: string },
) {
  const { call, userId } = run.pickItem(`employee/${input.text}`, project.employees);
  try {
    for (const name of operationNames) {
      const startTime = Date.now();
      await retryRequest(() => call(name, input));
      project.acceptedCalls.push({ name, userId, startTime });
      run.countEvent(`Staff ${name}`);
    }
  } catch (error) {
    if (!EXPECTED_REASONS.includes(error.reason)) throw error;
    run.countEvent(`Staff call refused with ${error.reason}`);
  }
}

/** Sends one message per tag. The customer waits for each assistant reply, so the backend cannot fall behind. */
export async function runCustomerSession(run: SoakRun, project: SoakProject, tags: string[]) {
  const { graphApi, pickEvent, pickItem } = run;
  const { id } = graphApi.createCustomer(pickItem(`channel/${tags[0]}`, project.channels).account);
  const customer = { id, acknowledgedTexts: [], echoCount: 0 };
  project.customers.push(customer);
  const countReplies = () => graphApi.sentMessages.filter(({ customerId }) => customerId === id).length;
  let conversationRef;

  function prepareMessage(tag: string, sentAt: Date) {
    const question = pickEvent(`handover/${tag}`, HANDOVER_QUESTIONS)?.text ?? pickItem(`text/${tag}`, FAQ_QUESTIONS);
    const text = `${question} ${tag}`;
    const webhook = graphApi.createCustomerWebhook(customer, text, sentAt);
    return () => graphApi.behavior.deliverWebhook(webhook).then(() => customer.acknowledgedTexts.push(text));
  }

  async function postEcho(messageSentAt: Date) {
    await graphApi.sendProviderAppReply(customer, AUTOMATIC_ECHO_TEXT, new Date(+messageSentAt + 1000));
    customer.echoCount++;
  }

  for (let index = 0; index < tags.length; index++) {
    const tag = tags[index];
    const previousReplyCount = countReplies();
    const pairing = index + 1 < tags.length && pickEvent(`pairing/${tag}`, PAIRINGS);
    const sentAt = new Date();
    const postMessage = prepareMessage(tag, sentAt);
    const postEarlierMessage = pairing ? prepareMessage(tags[++index], new Date(Date.now() - 1000)) : () => {};
    const isAbandoned = index === tags.length - 1 && conversationRef && pickEvent(`abandonment/${tag}`, ABANDONMENT);
    if (isAbandoned) {
      await runStaffPlan(run, project, ['takeOverConversation'], { conversationId: conversationRef.id, text: tag });
    }

    const echo = pickEvent(`echo/${tag}`, conversationRef ? AUTOMATIC_ECHOES : GREETING_ECHOES);
    if (echo?.isFirst) await postEcho(sentAt);
    await (pairing?.isConcurrent
      ? Promise.all([postMessage(), postEarlierMessage()])
      : postMessage().then(postEarlierMessage));
    if (echo && !echo.isFirst) await postEcho(sentAt);
    if (isAbandoned) return;

    const conversations = project.ref.collection('conversations');
    conversationRef ??= (await conversations.where('customerExternalId', '==', id).get()).docs[0].ref;
    const { status, inboundSequence } = (await conversationRef.get()).data();
    const input = {
      conversationId: conversationRef.id,
      messageId: `reply-${index}`,
      text: `تفضّل ${tag}`,
      skipIfStored: true,
      lastSeenSequence: inboundSequence,
    };

    if (status !== 'bot') {
      await runStaffPlan(run, project, pickItem(`plan/${tag}`, STAFF_PLANS), input);
    } else if (pickEvent(`interruption/${tag}`, INTERRUPTION)) {
      await runStaffPlan(run, project, ['takeOverConversation'], input);
    } else {
      const deadline = Date.now() + REPLY_TIMEOUT_MS;
      const isBot = () => project.versionsByConversationId.get(conversationRef.id)?.at(-1).status !== 'waiting';
      while (countReplies() === previousReplyCount && isBot() && Date.now() < deadline) await sleep(100);
      if (run.getRandom(`close/${tag}`) < 0.1) await runStaffPlan(run, project, ['closeConversation'], input);
    }
  }
}
