import type { Feature } from '@server/infrastructure/feature';
import { deleteFaqEntry } from './delete-faq-entry';
import { saveFaqEntry } from './save-faq-entry';
import { translateSavedSources } from './translate-sources';

export const knowledgeFeature: Feature = { operations: [deleteFaqEntry, saveFaqEntry], tasks: [translateSavedSources] };
