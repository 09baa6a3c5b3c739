import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { assertActionProposed, requireOwnAction } from './actions/stored-action';

export const cancelAction = defineMutation('cancelAction', async (context) => {
  const action = await requireOwnAction(context, context.input.actionId);
  if (action.state !== 'cancelled') {
    assertActionProposed(action);
    context.transaction.update(action.ref, { state: 'cancelled' });
  }
  return { state: 'cancelled' as const };
});
