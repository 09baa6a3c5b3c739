import type { Feature } from '@server/infrastructure/feature';
import { deleteFaqEntry } from './delete-faq-entry';
import { saveFaqEntry } from './save-faq-entry';

export const knowledgeFeature: Feature = { operations: [deleteFaqEntry, saveFaqEntry] };
