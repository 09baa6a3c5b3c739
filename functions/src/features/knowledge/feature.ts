import type { Feature } from '@server/infrastructure/feature';
import { deleteFaqEntry } from './delete-faq-entry';
import { saveFaqEntry } from './save-faq-entry';
import { translateSavedSources } from './translate-sources';
import { dismissUnansweredQuestion } from './unanswered/dismiss-unanswered-question';
import { listUnansweredQuestions } from './unanswered/list-unanswered-questions';

export const knowledgeFeature: Feature = {
  operations: [deleteFaqEntry, dismissUnansweredQuestion, listUnansweredQuestions, saveFaqEntry],
  tasks: [translateSavedSources],
};
