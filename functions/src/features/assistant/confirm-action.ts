import {
  ACTION_FAILURE_REASONS,
  assertStaffAssistantConsent,
  deserializeSlot,
  OperationError,
  type AiDisclosure,
  type AssistantAction,
} from '@tafaddal/domain';
import { prepareAppointmentSave } from '@server/features/appointments/save-appointment';
import { updateAppointmentStatus } from '@server/features/appointments/set-appointment-status';
import type { QueuedConversation } from '@server/features/conversations/outbox/claim-message';
import { deliverMessages } from '@server/features/conversations/outbox/deliver-messages';
import { queueEmployeeMessage } from '@server/features/conversations/queue-employee-message';
import { updateOrderStatus } from '@server/features/orders/set-order-status';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import type { Settings } from '@server/infrastructure/settings';
import { readRecordVersion } from './actions/record-version';
import { assertActionPermission, assertActionProposed, requireOwnAction } from './actions/stored-action';

type ActionContext = MemberTransaction & {
  settings: Settings;
  aiDisclosure: AiDisclosure;
  input: { actionId: string };
};

/** Returns the conversation whose outbox must be delivered after the commit, if any. */
async function executeAction(
  context: ActionContext,
  action: Stored<AssistantAction>,
): Promise<QueuedConversation | null> {
  const { recordId, customerId } = action.payload;
  switch (action.kind) {
    case 'update_order':
      await updateOrderStatus(context, { orderId: recordId, status: action.payload.after });
      return null;
    case 'create_appointment':
    case 'move_appointment': {
      const { service, after, warnings: acceptedWarnings = [] } = action.payload;
      const input = { appointmentId: recordId, customerId, service, acceptedWarnings, ...deserializeSlot(after) };
      const writeAppointment = await prepareAppointmentSave(context, input);
      writeAppointment();
      return null;
    }
    case 'cancel_appointment':
      await updateAppointmentStatus(context, { appointmentId: recordId, status: 'cancelled' });
      return null;
    case 'send_message': {
      const message = { conversationId: recordId, messageId: action.id, text: action.payload.text };
      return (await queueEmployeeMessage(context, message)).conversation;
    }
  }
}

async function confirmActionOnce(context: ActionContext): Promise<QueuedConversation | null> {
  const { input, project, caller, aiDisclosure, transaction, now } = context;
  const action = await requireOwnAction(context, input.actionId);
  assertActionPermission(context, action.kind);
  if (action.state === 'done') return null;
  assertStaffAssistantConsent(context, aiDisclosure.disclosureId);
  if (action.failureReason) throw new OperationError(action.failureReason, `actionId=${action.id} has state=failed`);
  assertActionProposed(action);
  // A withdrawal cancels proposals in a task, which a new approval can precede.
  if ([project, caller].some(({ aiConsentAt }) => aiConsentAt && aiConsentAt > action.createdAt)) {
    throw new OperationError('action_not_pending', `actionId=${action.id} was proposed before the current aiConsentAt`);
  }
  if (action.expiresAt <= now) {
    throw new OperationError('action_expired', `actionId=${action.id} has expiresAt=${action.expiresAt.toISOString()}`);
  }
  if ((await readRecordVersion(context, action)) !== action.recordVersion) {
    throw new OperationError(
      'action_record_changed',
      `recordId=${action.payload.recordId} changed after actionId=${action.id} was proposed`,
    );
  }
  const conversation = await executeAction(context, action);
  transaction.update(action.ref, { state: 'done' });
  return conversation;
}

async function markActionFailed(
  context: ActionContext,
  failureReason: AssistantAction['failureReason'],
): Promise<void> {
  const action = await requireOwnAction(context, context.input.actionId);
  if (action.state === 'proposed') context.transaction.update(action.ref, { state: 'failed', failureReason });
}

export const confirmAction = defineProcedure('confirmAction', async (context) => {
  const { runMutation } = context;
  const conversation = await runMutation(confirmActionOnce).catch(async (error: unknown) => {
    const reason = ACTION_FAILURE_REASONS.find((item) => error instanceof OperationError && error.reason === item);
    if (reason) await runMutation((mutation) => markActionFailed(mutation, reason));
    throw error;
  });
  if (conversation) await deliverMessages(context, conversation);
  return { state: 'done' as const };
});
