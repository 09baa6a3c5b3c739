import { requireCustomer } from '@server/features/customers/require-customer';
import { assertProjectType } from '@server/features/projects/assert-project-type';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { recordAuditEvent } from '@server/shared/record-audit-event';

export const setRemindersEnabled = defineMutation('setRemindersEnabled', async (context) => {
  const { project, caller, transaction } = context;
  const { enabled } = context.input;
  assertProjectType(project, 'clinic');
  if (enabled === Boolean(project.remindersEnabled)) return;
  transaction.update(project.ref, { remindersEnabled: enabled });
  await recordAuditEvent(context, {
    type: enabled ? 'reminders_enabled' : 'reminders_disabled',
    actorUserId: caller.userId,
  });
});

export const setCustomerReminders = defineMutation('setCustomerReminders', async (context) => {
  const { project, transaction, input } = context;
  assertProjectType(project, 'clinic');
  const customer = await requireCustomer(context, input.customerId);
  transaction.update(customer.ref, { remindersStopped: !input.enabled });
});
