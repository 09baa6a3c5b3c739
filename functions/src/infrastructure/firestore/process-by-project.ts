import { SECOND_MS } from '@tafaddal/domain';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Clock } from '../clock';
import { getParentProjectRef } from './collections';
import { processDocuments, throwCollectedErrors } from './process-documents';
import type { Stored } from './read';

const CONCURRENT_PROJECT_COUNT = 16;
/** Cloud Scheduler starts a job's next run only after the previous one has ended. */
const START_PERIOD_MS = 40 * SECOND_MS;

function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  const groups: Record<string, Item[]> = Object.create(null);
  for (const item of items) (groups[getKey(item)] ??= []).push(item);
  return Object.values(groups);
}

interface ProcessOptions<Data> {
  clock: Clock;
  concurrencyPerProject: number;
  /** Documents of different categories share no concurrency limit. */
  getCategory?: (document: Data) => string;
}

/**
 * `processDocuments` for a job that runs each minute and waits for outside services: a project's slow documents delay
 * only its own. Those that have not started after `START_PERIOD_MS` are left to the next run.
 */
export async function processByProject<Data extends DocumentData>(
  query: Query<Data, Data>,
  { clock, concurrencyPerProject, getCategory = () => '' }: ProcessOptions<Data>,
  processDocument: (document: Stored<Data>) => Promise<unknown>,
): Promise<void> {
  const documents: Stored<Data>[] = [];
  await processDocuments(query, async (document) => documents.push(document));
  const deadlineMs = clock.now().getTime() + START_PERIOD_MS;
  const errors: unknown[] = [];

  async function processBeforeDeadline(document: Stored<Data>): Promise<void> {
    if (clock.now().getTime() < deadlineMs) await processDocument(document).catch((error) => errors.push(error));
  }

  await pMap(groupBy(documents, getCategory), (categoryDocuments) =>
    pMap(
      groupBy(categoryDocuments, ({ ref }) => getParentProjectRef(ref).id),
      (projectDocuments) => pMap(projectDocuments, processBeforeDeadline, { concurrency: concurrencyPerProject }),
      { concurrency: CONCURRENT_PROJECT_COUNT },
    ),
  );
  throwCollectedErrors(errors);
}
