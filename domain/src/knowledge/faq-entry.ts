import type { Revisioned } from '../operations/revision';
import type { TranslatableText } from './translation';

export interface FaqEntry extends Revisioned, TranslatableText {
  projectId: string;
  createdAt: Date;
}

/** The source id that cites the project's business info, catalog or hours instead of an FAQ entry. */
export const BUSINESS_INFO_SOURCE_ID = 'businessInfo';
