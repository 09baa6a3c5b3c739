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
import { systemClock } from '@tafaddal/functions/src/infrastructure/clock';
import type { Dependencies } from '@tafaddal/functions/src/infrastructure/dependencies';
import type { Stored } from '@tafaddal/functions/src/infrastructure/firestore/read';
import type { Transaction } from 'firebase-admin/firestore';
import { callOperation } from '../call-operation';
import type { FakeGraphApi } from '../fakes/graph/graph-api';
import type { SeededRandom } from './random';
import type { SampleBusiness } from './sample-business';
import type { TestUserId } from './test-logins';

export const HISTORY_DAYS = 180;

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
    ...createDependencies(settings, { db, auth, clock: { ...systemClock, now: () => new Date(time) } }),
    mailer: { send: async () => {} },
  };
  return {
    ...dependencies,
    graphApi,
    callOperation(userId, name, input) {
      time += HOUR_MS;
      return callOperation(dependencies, userId, name, input);
    },
  };
}
