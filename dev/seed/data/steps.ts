import type { DraftRequest, HandoverReason } from '@tafaddal/domain';
import type { SampleStep } from '../sample-business';
import type { TestUserId } from '../test-logins';

type AnswerStep = Extract<SampleStep, { type: 'answer' }>;
type CustomerStep = Extract<SampleStep, { type: 'customer' }>;

export const CLOSE_STEP: SampleStep = { type: 'close' };

export function receiveMessage(text: string, content?: Omit<CustomerStep, 'type' | 'text'>): SampleStep {
  return { type: 'customer', text, ...content };
}

export function sendAnswer(choices: AnswerStep['choices']): SampleStep {
  return { type: 'answer', choices };
}

export function sendFaqAnswer(faqEntryId: string): SampleStep {
  return sendAnswer({ faqIds: [faqEntryId] });
}

export function sendHoldingLine(reason: HandoverReason): SampleStep {
  return { type: 'handover', reason };
}

export function draftRecord(request: Partial<DraftRequest>): SampleStep {
  const draft = { items: [], date: '', time: '', fulfillment: 'unknown', ...request } satisfies DraftRequest;
  return { type: 'handover', reason: 'needs_person', draft };
}

export function sendReply(userId: TestUserId, text: string, linkTitle?: string): SampleStep {
  return { type: 'employee', userId, text, linkTitle };
}

export function addNote(userId: TestUserId, text: string): SampleStep {
  return { type: 'note', userId, text };
}
