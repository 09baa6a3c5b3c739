import { LIMITS, type FaqEntry, type FaqText, type Project } from '@tafaddal/domain';
import { faqTextSchema } from '@tafaddal/domain/schemas';
import type { Transaction } from 'firebase-admin/firestore';
import { writeFaqEntries } from '@server/features/knowledge/write-faq-entry';
import { FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { getChangeType, type Importer } from './importer';
import { FAQ_FORMAT } from './rows/faq-format';

async function matchEntries(
  project: Stored<Project>,
  rows: FaqText[],
  transaction?: Transaction,
): Promise<{ text: FaqText; entry: Stored<FaqEntry> | null }[]> {
  const entries = await readQuery(getCollection(project.ref, FAQ_ENTRIES), transaction);
  const entriesByKey = new Map(entries.map((entry) => [FAQ_FORMAT.getKey(entry), entry]));
  return rows.map((text) => ({ text, entry: entriesByKey.get(FAQ_FORMAT.getKey(text)) ?? null }));
}

export const FAQ_IMPORTER: Importer<FaqText> = {
  format: FAQ_FORMAT,
  rowSchema: faqTextSchema,
  maxRowCount: LIMITS.faqEntryCount,

  async listOutcomes(project, rows) {
    return (await matchEntries(project, rows)).map(({ text, entry }) => ({ type: getChangeType(entry, text) }));
  },

  async writeRows(context, rows) {
    const { project, transaction } = context;
    const changes = (await matchEntries(project, rows, transaction))
      .filter(({ text, entry }) => getChangeType(entry, text) !== 'unchanged')
      .map(({ text, entry }) => ({ text, ref: entry?.ref ?? getDocumentRef(project.ref, FAQ_ENTRIES) }));
    return writeFaqEntries(context, changes);
  },
};
