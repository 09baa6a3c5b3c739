import {
  ACTION_LIFETIME_MS,
  ACTION_PERMISSIONS,
  DAY_MS,
  hasAccess,
  isCustomerErased,
  OperationError,
  type ActionCustomer,
  type ActionProposal,
  type AssistantAction,
  type AssistantActionKind,
} from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { ASSISTANT_ACTIONS, CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readDocument, requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberRead, MemberTransaction } from '@server/infrastructure/operations/context';

const ACTION_RETENTION_MS = 30 * DAY_MS;

export type ActionDraft = ActionProposal & Pick<AssistantAction, 'recordVersion'>;

/** Returns only the `ActionCustomer` fields of a record. */
export function getActionCustomer({ customerId, customerName, customerPhone }: ActionCustomer): ActionCustomer {
  return { customerId, customerName, customerPhone };
}

export function assertActionPermission({ caller }: MemberRead, kind: AssistantActionKind): void {
  const permission = ACTION_PERMISSIONS[kind];
  if (hasAccess(caller, permission)) return;
  throw new OperationError('permission_denied', `userId=${caller.userId} lacks access=${permission} for kind=${kind}`);
}

export function assertActionProposed({ id, state }: Stored<AssistantAction>): void {
  if (state !== 'proposed') throw new OperationError('action_not_pending', `actionId=${id} has state=${state}`);
}

/** Returns the id of the new action. */
export async function createAction(context: MemberTransaction, draft: ActionDraft): Promise<string> {
  const { project, caller, transaction, now } = context;
  assertActionPermission(context, draft.kind);
  // `draft` copies the details of a customer, who may have been erased since it was read.
  if (!isCustomerErased(draft.payload)) {
    await requireDocument(getDocumentRef(project.ref, CUSTOMERS, draft.payload.customerId), transaction);
  }
  const ref = getDocumentRef(project.ref, ASSISTANT_ACTIONS);
  transaction.create(ref, {
    ...draft,
    userId: caller.userId,
    projectId: project.id,
    state: 'proposed',
    failureReason: null,
    createdAt: now,
    expiresAt: addMilliseconds(now, ACTION_LIFETIME_MS),
    retainUntil: addMilliseconds(now, ACTION_RETENTION_MS),
  });
  return ref.id;
}

/** Cancels the caller's proposals among `actionIds` that write the same type of record as an action of `kind`. */
export async function cancelCorrectedActions(
  { project, caller, transaction }: MemberTransaction,
  actionIds: string[],
  kind: AssistantActionKind,
): Promise<void> {
  const actions = await Promise.all(
    actionIds.map((actionId) => readDocument(getDocumentRef(project.ref, ASSISTANT_ACTIONS, actionId), transaction)),
  );
  for (const action of actions) {
    if (action?.userId !== caller.userId || action.state !== 'proposed') continue;
    if (ACTION_PERMISSIONS[action.kind] !== ACTION_PERMISSIONS[kind]) continue;
    transaction.update(action.ref, { state: 'cancelled' });
  }
}

/** Another member's action gives the same error as one that does not exist. */
export async function requireOwnAction(
  { project, caller, transaction }: MemberRead,
  actionId: string,
): Promise<Stored<AssistantAction>> {
  const action = await readDocument(getDocumentRef(project.ref, ASSISTANT_ACTIONS, actionId), transaction);
  if (action?.userId === caller.userId) return action;
  throw new OperationError('not_found', `actionId=${actionId} is not an action of userId=${caller.userId}`);
}
