import { createProject } from '@tafaddal/dev/harness/projects';
import { SHOP } from '@tafaddal/dev/seed/data/shop';
import type { DocumentData, Timestamp } from 'firebase-admin/firestore';
import type { SoakRun } from './soak-run';

export const WAIT_THRESHOLD_MS = 60_000;

export type SoakProject = Awaited<ReturnType<typeof createSoakProject>>;

/** Epoch milliseconds with the microseconds as a fraction, so that two commits never compare as equal. */
export function toEpochMs({ seconds, nanoseconds }: Timestamp) {
  return seconds * 1000 + nanoseconds / 1e6;
}

/** Creates a shop, and the records of what the test does to it and observes. */
export async function createSoakProject({ stack }: SoakRun) {
  const project = await createProject(stack, { aiConsent: true, faq: Object.values(SHOP.faq) });
  await project.owner.call('updateProject', { waitThresholdMin: WAIT_THRESHOLD_MS / 60_000 });
  const channels = [];
  for (const kind of ['whatsapp', 'messenger', 'instagram'] as const) channels.push(await project.connectChannel(kind));
  const employees = [];
  while (employees.length < 3) employees.push(await project.addEmployee({ permissions: ['inbox'] }));

  /** Each committed version of each conversation, oldest first. */
  const versionsByConversationId = new Map<string, DocumentData[]>();
  const stopListening = project.ref.collection('conversations').onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) {
      const versions = versionsByConversationId.get(doc.id) ?? [];
      versionsByConversationId.set(doc.id, [...versions, { ...doc.data(), commitTime: toEpochMs(doc.updateTime) }]);
    }
  });

  return {
    ...project,
    channels,
    employees,
    versionsByConversationId,
    stopListening,
    customers: [] as { id: string; acknowledgedTexts: string[]; echoCount: number }[],
    /** From the commit of a withdrawal to just before the next grant was requested. */
    withdrawals: [] as { startTime: number; endTime: number }[],
    removalTimesByUserId: new Map<string, number>(),
    acceptedCalls: [] as { name: string; userId: string; startTime: number }[],
    /** As the AI service received them. */
    aiRequests: [] as { tags: string[]; time: number }[],
  };
}
