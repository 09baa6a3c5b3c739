import {
  isSameSourceText,
  isTranslationPending,
  listPassages,
  mergePassageTranslations,
  type FaqEntry,
  type Project,
  type SourceText,
  type TranslatableText,
} from '@tafaddal/domain';
import pMap from 'p-map';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { TRANSLATE_SOURCES, type SourceSelection } from './tasks';
import { acceptTranslation, createTranslationPrompt } from './translation-prompt';

const REQUEST_CONCURRENCY = 4;

type TranslationContext = Pick<Dependencies, 'aiGateway'> & { projectRef: DocumentRef<Project> };

function listPendingPassages(project: Project, passages: string[]): TranslatableText[] {
  return listPassages(project).filter((source) => passages.includes(source.answer) && isTranslationPending(source));
}

/** Stores nothing if `source` was edited, deleted or given a translation during the request. */
async function storeTranslation(
  { transaction, project }: ProjectTransaction,
  source: Stored<FaqEntry> | TranslatableText,
  translation: SourceText | null,
): Promise<void> {
  if ('ref' in source) {
    const entry = await readDocument(source.ref, transaction);
    const isPending = entry && isSameSourceText(entry, source) && isTranslationPending(entry);
    if (isPending) transaction.update(entry.ref, { translation });
  } else if (listPendingPassages(project, [source.answer]).length > 0) {
    const change = { passage: source.answer, translation: translation?.answer ?? null };
    transaction.update(project.ref, { passageTranslations: mergePassageTranslations(project, [change]) });
  }
}

/** Translates the selected sources that still need it, with one request each. One whose request fails stays pending. */
export async function translateSources(
  { aiGateway, projectRef }: TranslationContext,
  { faqEntryIds, passages }: SourceSelection,
): Promise<void> {
  const [entries, project] = await Promise.all([
    readDocuments<FaqEntry[]>(faqEntryIds.map((id) => getDocumentRef(projectRef, FAQ_ENTRIES, id))),
    passages.length > 0 ? readDocument(projectRef) : null,
  ]);
  const sources = [
    ...entries.filter((entry) => entry !== null).filter(isTranslationPending),
    ...(project ? listPendingPassages(project, passages) : []),
  ];
  await pMap(
    sources,
    (source) =>
      aiGateway.translateSource(projectRef, createTranslationPrompt(source), (context, output) =>
        storeTranslation(context, source, acceptTranslation(source, output)),
      ),
    { concurrency: REQUEST_CONCURRENCY },
  );
}

export const translateSavedSources = defineTaskHandler(TRANSLATE_SOURCES, (context) =>
  translateSources(context, context.payload),
);
