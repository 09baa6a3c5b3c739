import {
  type Channel,
  type ChannelKind,
  DAY_MS,
  HOUR_MS,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type Project,
} from '@tafaddal/domain';
import { createDependencies } from '@tafaddal/functions/src/create-dependencies';
import { channelsFeature } from '@tafaddal/functions/src/features/channels/feature';
import { consentFeature } from '@tafaddal/functions/src/features/consent/feature';
import { knowledgeFeature } from '@tafaddal/functions/src/features/knowledge/feature';
import { ordersFeature } from '@tafaddal/functions/src/features/orders/feature';
import { projectsFeature } from '@tafaddal/functions/src/features/projects/feature';
import { teamFeature } from '@tafaddal/functions/src/features/team/feature';
import type { Dependencies } from '@tafaddal/functions/src/infrastructure/dependencies';
import type { Stored } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { runOperation } from '@tafaddal/functions/src/infrastructure/operations/run-operation';
import type { Transaction } from 'firebase-admin/firestore';
import type { FakeGraphApi } from '../fakes/graph/graph-api';
import type { SeededRandom } from './random';
import type { SampleBusiness } from './sample-business';
import type { TestUserId } from './test-logins';

export const HISTORY_DAYS = 180;

// Not `HANDLERS`, because the web chat feature imports browser code that only a bundler can load.
const FEATURES = [channelsFeature, consentFeature, knowledgeFeature, ordersFeature, projectsFeature, teamFeature];
const OPERATION_HANDLERS = FEATURES.flatMap((feature) => feature.operations ?? []);

export type SeedTarget = Pick<Dependencies, 'db' | 'auth' | 'settings'> & { graphApi: FakeGraphApi };

export interface SeedServer extends Dependencies {
  graphApi: FakeGraphApi;
  callOperation<Name extends OperationName>(
    userId: TestUserId,
    name: Name,
    input: OperationInput<Name>,
  ): Promise<OperationOutput<Name>>;
}

export interface SeedContext extends SeedServer {
  business: SampleBusiness;
  project: Stored<Project>;
  channels: Record<ChannelKind, Stored<Channel>>;
  transaction: Transaction;
  random: SeededRandom;
  now: Date;
}

/** Runs the real operations in this process. Its clock starts `HISTORY_DAYS` ago and advances an hour per call. */
export function createSeedServer({ db, auth, settings, graphApi }: SeedTarget): SeedServer {
  let time = Date.now() - HISTORY_DAYS * DAY_MS;
  const dependencies: Dependencies = {
    ...createDependencies(settings, { db, auth, clock: { now: () => new Date(time) } }),
    mailer: { send: async () => {} },
  };
  return {
    ...dependencies,
    graphApi,
    async callOperation(userId, name, data) {
      time += HOUR_MS;
      const output = await runOperation(dependencies, OPERATION_HANDLERS, { name, data, userId, clientIp: 'seed' });
      return output as OperationOutput<typeof name>;
    },
  };
}
