import {
  OperationError,
  type OperationAccess,
  type OperationName,
  type OperationOutput,
  type ParsedOperationInput,
  type SessionVersioned,
  type User,
} from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import type { Stored } from '../firestore/read';
import { assertCurrentSession, authorizeMember, requireUser, type ProjectAuthorization } from './authorize';
import { parseInput } from './parse-input';

export interface OperationRequest extends SessionVersioned {
  name: string;
  data: unknown;
  userId: string | null;
  clientIp: string;
}

export interface OperationHandler {
  name: OperationName;
  run(dependencies: Dependencies, request: OperationRequest): Promise<unknown>;
}

type Authorization<Name extends OperationName> =
  OperationAccess<Name> extends 'public'
    ? unknown
    : OperationAccess<Name> extends 'user'
      ? { user: Stored<User> }
      : ProjectAuthorization;

type OperationContext<Name extends OperationName> = Dependencies &
  Authorization<Name> & { input: ParsedOperationInput<Name>; now: Date; clientIp: string };

type Mutation<Name extends OperationName, Result> = (
  context: OperationContext<Name> & { transaction: Transaction },
) => Promise<Result>;

interface Invocation<Name extends OperationName> {
  authorize(transaction?: Transaction): Promise<OperationContext<Name>>;
  /** Runs `mutation` in a transaction that authorizes the caller again. */
  runMutation<Result>(mutation: Mutation<Name, Result>): Promise<Result>;
}

function createInvocation<Name extends OperationName>(
  name: Name,
  dependencies: Dependencies,
  { data, userId, sessionVersion, clientIp }: OperationRequest,
): Invocation<Name> {
  const { db, clock } = dependencies;
  const { access } = OPERATIONS[name];
  if (access !== 'public' && userId === null) {
    throw new OperationError('unauthenticated', `operation=${name} requires an ID token`);
  }
  const input = parseInput(name, data);

  async function readAuthorization(transaction?: Transaction): Promise<object> {
    if (access === 'public' || userId === null) return {};
    if (access === 'user') {
      const user = await requireUser(db, userId, transaction);
      assertCurrentSession({ sessionVersion }, user);
      return { user };
    }
    const { projectId } = input as { projectId: string };
    const authorization = await authorizeMember(db, { projectId, userId, access }, transaction);
    assertCurrentSession({ sessionVersion }, authorization.caller);
    return authorization;
  }

  async function authorize(transaction?: Transaction): Promise<OperationContext<Name>> {
    const authorization = await readAuthorization(transaction);
    return { ...dependencies, ...authorization, input, clientIp, now: clock.now() } as OperationContext<Name>;
  }

  return {
    authorize,
    runMutation: (mutation) =>
      db.runTransaction(async (transaction) => mutation({ ...(await authorize(transaction)), transaction })),
  };
}

/** An operation that is one transaction. Firestore may run `mutation` more than once. */
export function defineMutation<Name extends OperationName>(
  name: Name,
  mutation: Mutation<Name, OperationOutput<Name>>,
): OperationHandler {
  return { name, run: (dependencies, request) => createInvocation(name, dependencies, request).runMutation(mutation) };
}

/** A mutation whose `effect`, such as a call to an outside service, runs once after the commit. */
export function defineMutationWithEffect<Name extends OperationName, Result>(
  name: Name,
  mutation: Mutation<Name, Result>,
  effect: (dependencies: Dependencies, result: Result) => Promise<OperationOutput<Name>>,
): OperationHandler {
  return {
    name,
    run: async (dependencies, request) =>
      effect(dependencies, await createInvocation(name, dependencies, request).runMutation(mutation)),
  };
}

/** An operation that only reads, or that calls an outside service. It writes project data through `runMutation`. */
export function defineProcedure<Name extends OperationName>(
  name: Name,
  procedure: (
    context: OperationContext<Name> & Pick<Invocation<Name>, 'runMutation'>,
  ) => Promise<OperationOutput<Name>>,
): OperationHandler {
  return {
    name,
    async run(dependencies, request) {
      const { authorize, runMutation } = createInvocation(name, dependencies, request);
      return procedure({ ...(await authorize()), runMutation });
    },
  };
}
