import { ACTION_FAILURE_REASONS, type OperationError } from '@tafaddal/domain';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';

interface ActionDecision {
  isConfirming: boolean;
  isCancelling: boolean;
  confirmAction(): void;
  cancelAction(): void;
}

function reportRefusal(error: OperationError): void {
  void notificationAsync(NotificationFeedbackType.Error);
  // The card itself shows a reason that ended the action.
  if (!ACTION_FAILURE_REASONS.some((reason) => reason === error.reason)) showErrorToast(error);
}

export function useActionDecision(actionId: string): ActionDecision {
  const confirmation = useOperation('confirmAction', {
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    onError: reportRefusal,
  });
  const cancellation = useOperation('cancelAction', { onSuccess: () => void selectionAsync(), onError: reportRefusal });
  return {
    // A button stays busy until the listener delivers the new state.
    isConfirming: confirmation.isPending || confirmation.isSuccess,
    isCancelling: cancellation.isPending || cancellation.isSuccess,
    confirmAction: () => confirmation.mutate({ actionId }),
    cancelAction: () => cancellation.mutate({ actionId }),
  };
}
