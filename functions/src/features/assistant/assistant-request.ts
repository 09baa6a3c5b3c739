import type { AssistantAnswer } from '@tafaddal/domain';
import type { ProjectAuthorization } from '@server/infrastructure/operations/authorize';
import type { StaffIntent } from './intent/staff-intent';
import type { ContextRecord } from './lookup/read-context-records';
import type { AnswerTexts } from './texts/answer-texts.en';

export interface AssistantRequest extends ProjectAuthorization {
  now: Date;
  intent: StaffIntent;
  contextRecords: ContextRecord[];
  /** The member picked `contextRecords` from a list, rather than only saw them. */
  isCardChosen: boolean;
  /** In the member's language. */
  texts: AnswerTexts;
}

/** Ends a request that cannot be run as stated, with an answer that says why or asks for what is missing. */
export class UnresolvedRequestError extends Error {
  readonly answer: AssistantAnswer;

  constructor(text: string, details: Partial<Omit<AssistantAnswer, 'text'>> = {}) {
    super('The request cannot be run as stated');
    this.name = 'UnresolvedRequestError';
    this.answer = { text, cards: [], ...details };
  }
}
