import { getAiLimitResetTime, type Project } from '@tafaddal/domain';
import { randomInt } from 'node:crypto';
import { readDocuments, type Stored } from '../firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '../firestore/references';
import type { ProjectTransaction } from '../operations/context';

interface UsageShard {
  count: number;
  expiresAt: Date;
}

const AI_USAGE_SHARDS = defineCollection<UsageShard>('aiUsageShards');

// Each shard owns a fixed share of the limit. The limit is then exact, yet no document is written by every request.
const SHARD_COUNT = 16;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

/** Every request counts against `project`. The others keep anonymous visitors, or a member, from exhausting it. */
export type QuotaName = 'project' | 'webchat' | 'staff';
const LIMIT_FRACTIONS: Record<QuotaName, number> = { project: 1, webchat: 0.5, staff: 0.5 };

type QuotaContext = Omit<ProjectTransaction, 'transaction'> & Partial<ProjectTransaction>;

interface ShardState {
  ref: DocumentRef<UsageShard>;
  count: number;
  remainingCount: number;
}

async function readShards(
  { transaction, project, now }: QuotaContext,
  quotaName: QuotaName,
  indexes: number[],
): Promise<ShardState[]> {
  const limit = Math.floor(project.limits.aiRequestsPerDay * LIMIT_FRACTIONS[quotaName]);
  const shards = indexes.map((index) => ({
    ref: getDocumentRef(project.ref, AI_USAGE_SHARDS, `${quotaName}-${index}`),
    share: Math.floor((limit + index) / SHARD_COUNT),
  }));
  const refs = shards.map(({ ref }) => ref);
  const documents = await readDocuments<UsageShard[]>(refs, transaction);
  return shards.map(({ ref, share }, position) => {
    const document = documents[position];
    const count = document && document.expiresAt > now ? document.count : 0;
    return { ref, count, remainingCount: share - count };
  });
}

/** Reads one random shard, and all of them only when that one is nearly full. */
async function findAvailableShard(context: ProjectTransaction, quotaName: QuotaName): Promise<ShardState | undefined> {
  const [randomShard] = await readShards(context, quotaName, [randomInt(SHARD_COUNT)]);
  if (randomShard && randomShard.remainingCount > 1) return randomShard;
  const shards = await readShards(context, quotaName, SHARD_INDEXES);
  const remainingCount = shards.reduce((sum, shard) => sum + shard.remainingCount, 0);
  return remainingCount > 0 ? shards.find((shard) => shard.remainingCount > 0) : undefined;
}

/**
 * Returns null if a quota is exhausted. Otherwise returns the function that counts one request, to be called after the
 * transaction's last read.
 */
export async function checkDailyLimit(
  context: ProjectTransaction,
  quotaNames: QuotaName[],
): Promise<(() => void) | null> {
  const shards = await Promise.all(quotaNames.map((quotaName) => findAvailableShard(context, quotaName)));
  if (!shards.every((shard) => shard !== undefined)) return null;
  const expiresAt = getAiLimitResetTime(context.now);
  return () => shards.forEach(({ ref, count }) => context.transaction.set(ref, { count: count + 1, expiresAt }));
}

export async function countRequestsToday(project: Stored<Project>, now: Date): Promise<number> {
  const shards = await readShards({ project, now }, 'project', SHARD_INDEXES);
  return shards.reduce((sum, shard) => sum + shard.count, 0);
}
