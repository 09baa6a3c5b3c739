import type { Revisioned } from '../operations/revision';

export interface FaqEntry extends Revisioned {
  projectId: string;
  question: string;
  answer: string;
  createdAt: Date;
}

/** The source id that cites the project's business info and hours instead of an FAQ entry. */
export const BUSINESS_INFO_SOURCE_ID = 'businessInfo';
