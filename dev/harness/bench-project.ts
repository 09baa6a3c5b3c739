import type { ProjectType } from '@tafaddal/domain';
import { PROJECTS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { requireDocument } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { Stack } from '../launcher/stack';
import { runStep } from '../launcher/terminal';
import { CLINIC } from '../seed/data/clinic';
import { SHOP } from '../seed/data/shop';
import { createProject } from './projects';
import { getSeededCustomer, type HistorySize, seedHistory } from './seed-history';

export const PROJECT_SIZES = {
  new: { conversationCount: 50, messageCount: 50, recordCount: 50, dayCount: 14 },
  large: { conversationCount: 20_000, messageCount: 5000, recordCount: 5000, dayCount: 180 },
} satisfies Record<string, HistorySize>;

export type ProjectSize = keyof typeof PROJECT_SIZES;
type TestProject = Awaited<ReturnType<typeof createProject>>;

export interface BenchProject extends TestProject {
  /** The WhatsApp channel of every seeded conversation. */
  channel: Awaited<ReturnType<TestProject['connectChannel']>>;
  /** Customer 0 has the newest and longest conversation. */
  getCustomer(index: number): ReturnType<typeof getSeededCustomer>;
}

/** Creates a project with its own owner, AI consent, an FAQ and a WhatsApp channel, and fills its history. */
export async function createBenchProject(stack: Stack, type: ProjectType, size: ProjectSize): Promise<BenchProject> {
  const { name, businessInfo, faq } = type === 'shop' ? SHOP : CLINIC;
  const testProject = await createProject(stack, {
    name,
    type,
    businessInfo,
    faq: Object.values(faq),
    aiConsent: true,
  });
  const channel = await testProject.connectChannel('whatsapp');
  const project = await requireDocument(getDocumentRef(stack.db, PROJECTS, testProject.projectId));
  const context = { ...PROJECT_SIZES[size], project, channelId: channel.channelId, now: new Date() };
  await runStep(`Seeding a ${size} ${type}`, seedHistory(context));
  return { ...testProject, channel, getCustomer: (index) => getSeededCustomer(context, index) };
}
