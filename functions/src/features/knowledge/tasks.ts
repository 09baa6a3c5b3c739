import { LIMITS } from '@tafaddal/domain';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineTask, enqueueTask } from '@server/infrastructure/tasks/task';

export interface SourceSelection {
  faqEntryIds: string[];
  /** The texts of passages of the business info. */
  passages: string[];
}

export const TRANSLATE_SOURCES = defineTask<SourceSelection>('translateSources');

/** Without consent, or past `translationsPerSave`, a source is translated when a reply first needs it. */
export function enqueueTranslations(
  context: ProjectTransaction,
  { faqEntryIds = [], passages = [] }: Partial<SourceSelection>,
): void {
  if (!context.project.aiConsentAt || faqEntryIds.length + passages.length === 0) return;
  enqueueTask(context, TRANSLATE_SOURCES, {
    faqEntryIds: faqEntryIds.slice(0, LIMITS.translationsPerSave),
    passages: passages.slice(0, LIMITS.translationsPerSave),
  });
}
