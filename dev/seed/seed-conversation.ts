import {
  type Activity,
  type Conversation,
  type ConversationEvent,
  deriveActivity,
  INITIAL_CONVERSATION_STATE,
  MINUTE_MS,
  transitionConversation,
} from '@tafaddal/domain';
import { appendAnalyticsEvent } from '@tafaddal/functions/src/features/analytics/append-analytics-event';
import { storeRecordDraft } from '@tafaddal/functions/src/features/auto-reply/draft/store-record-draft';
import { getConversationRef } from '@tafaddal/functions/src/features/conversations/conversation-ref';
import { getLastMessageChanges } from '@tafaddal/functions/src/features/conversations/last-message-fields';
import { getConversationCopies } from '@tafaddal/functions/src/features/customers/customer-conversations';
import { getIdentityRef } from '@tafaddal/functions/src/features/customers/identities';
import { ACTIVITIES } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { ProjectTransaction } from '@tafaddal/functions/src/infrastructure/operations/context';
import type { SampleConversation, SampleStep } from './sample-business';
import type { SeedContext } from './seed-context';
import { seedMessage } from './seed-message';

type ReplayedFields = Omit<Conversation, 'projectId' | `channel${string}` | `customer${string}`>;

function createEvent(
  step: Exclude<SampleStep, { type: 'note' }>,
  inboundSequence: number,
  isAssistantActive: boolean,
): ConversationEvent {
  switch (step.type) {
    case 'customer':
      return { type: 'customer_message', isAssistantActive };
    case 'answer':
      return { type: 'assistant_answer', answeredSequence: inboundSequence };
    case 'employee':
      return { type: 'employee_message', userId: step.userId };
    default:
      return step;
  }
}

/** Runs the steps through the real state machine, one minute apart, and writes their messages. */
function replaySteps(context: SeedContext, { id, kind, ageMin, steps }: SampleConversation): ReplayedFields {
  const { project, channels } = context;
  const conversationRef = getConversationRef(project.ref, { channelId: kind, customerId: id });
  const fields = { ...INITIAL_CONVERSATION_STATE, lastMessageAt: new Date(0) } as ReplayedFields;
  const writeActivity = (activity: Activity | null): unknown =>
    activity && context.transaction.create(getDocumentRef(conversationRef, ACTIVITIES), activity);

  for (const [index, step] of steps.entries()) {
    const now = new Date(context.now.getTime() - (ageMin + steps.length - 1 - index) * MINUTE_MS);
    if (step.type === 'note') {
      writeActivity({ type: 'note', actorUserId: step.userId, text: step.text, createdAt: now });
      continue;
    }
    const event = createEvent(step, fields.inboundSequence, channels[kind].assistantEnabled);
    writeActivity(
      deriveActivity(fields, event, { actorUserId: 'userId' in step ? step.userId : fields.assigneeId, now }),
    );
    const { changes, analyticsEvents } = transitionConversation(fields, event, { ...project, now });
    const { inboundSequence } = Object.assign(fields, changes);
    for (const analyticsEvent of analyticsEvents) appendAnalyticsEvent({ ...context, now }, analyticsEvent);
    if (step.type === 'close') continue;

    const ids = { channelId: kind, messageId: `message-${index}`, previousMessageId: `message-${index - 1}` };
    const message = seedMessage({ ...context, ...ids, conversationRef, inboundSequence, now }, step);
    Object.assign(fields, getLastMessageChanges(ids.messageId, message));
    if (step.type === 'customer') fields.lastCustomerMessageAt = now;
    if (message.sources) {
      fields.topic = { sourceIds: message.sources.map((source) => source.id), answerHash: null, answeredAt: now };
    }
  }
  return fields;
}

export function seedConversation(context: SeedContext, sample: SampleConversation): void {
  const { project, transaction, graphApi } = context;
  const { id: customerId, kind, name, phone = null } = sample;
  const channel = context.channels[kind];
  const fields = replaySteps(context, sample);

  // Registered with the fake Graph API, so that the customer can continue the conversation from the dev console.
  const profile = { name, phone, lastMessageAt: fields.lastCustomerMessageAt?.getTime() };
  const customerExternalId =
    kind === 'webchat' ? customerId : graphApi.createCustomer(graphApi.getAccount(channel.externalId), profile).id;
  transaction.create(getIdentityRef(project.ref, kind, customerExternalId), { customerId });
  transaction.update(channel.ref, { firstEventAt: channel.createdAt });
  transaction.create(getConversationRef(project.ref, { channelId: channel.id, customerId }), {
    ...fields,
    projectId: project.id,
    channelId: channel.id,
    channelKind: kind,
    customerId,
    ...getConversationCopies({ name, phone, note: sample.note }),
    customerExternalId,
  });
}

/** Follows the commit of the conversation and of the appointments, among which it finds the free slots. */
export async function seedRecordDraft(
  context: ProjectTransaction,
  { id: customerId, kind, steps }: SampleConversation,
): Promise<void> {
  const lastStep = steps.at(-1);
  if (lastStep?.type !== 'handover' || !lastStep.draft) return;
  const ref = getConversationRef(context.project.ref, { channelId: kind, customerId });
  const sequence = steps.filter(({ type }) => type === 'customer').length;
  const turn = { firstSequence: sequence, lastSequence: sequence };
  const fields = await storeRecordDraft(context, { ref, customerId }, lastStep.draft, turn);
  if (fields) context.transaction.update(ref, fields);
}
