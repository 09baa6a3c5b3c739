import type { Channel } from '../channels/channel';
import type { ConversationState } from '../conversations/conversation';
import type { HandoverReason } from '../conversations/handover-reason';
import type { CustomerMessageEvent } from '../conversations/transition';
import { hasValidConsent, isAssistantActive, type ConsentRecord } from './consent';

/** The approval and the conversation status under which an assistant message was queued. */
export interface AssistantAuthorization {
  aiConsentAt: Date | null;
  statusVersion: number;
}

interface DeliverySubject {
  project: ConsentRecord;
  channel: Pick<Channel, 'connected' | 'assistantEnabled'>;
  conversation: Pick<ConversationState, 'statusVersion'>;
}

/** `conversation` is the state after the message's own transition, which for a holding line is `waiting`. */
export function createAssistantAuthorization(
  project: DeliverySubject['project'],
  conversation: DeliverySubject['conversation'],
): AssistantAuthorization {
  return { aiConsentAt: project.aiConsentAt, statusVersion: conversation.statusVersion };
}

/** The last consent check. The outbox runs it on each attempt, on documents read by the claiming transaction. */
export function canDeliverAssistantMessage(
  authorization: AssistantAuthorization,
  { project, channel, conversation }: DeliverySubject,
  currentDisclosureId: string,
): boolean {
  return (
    isAssistantActive(project, channel, currentDisclosureId) &&
    project.aiConsentAt?.getTime() === authorization.aiConsentAt?.getTime() &&
    conversation.statusVersion === authorization.statusVersion
  );
}

/** The reason to record when a `bot` conversation is handed over because the assistant is not active. */
export function getInactiveAssistantReason(project: ConsentRecord, currentDisclosureId: string): HandoverReason {
  return hasValidConsent(project, currentDisclosureId) ? 'assistant_off' : 'consent_withdrawn';
}

/** The event for a customer's message on `channel`, which says whether the assistant takes it, or why not. */
export function createCustomerMessageEvent(
  project: DeliverySubject['project'],
  channel: DeliverySubject['channel'],
  currentDisclosureId: string,
): CustomerMessageEvent {
  return {
    type: 'customer_message',
    isAssistantActive: isAssistantActive(project, channel, currentDisclosureId),
    inactiveReason: getInactiveAssistantReason(project, currentDisclosureId),
  };
}
