import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { ConfirmationDialog } from './confirmation-dialog';
import { Toast } from './toast';

const useSheetHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Renders the toast and the confirmation dialog. The root and every Sheet have a host, and only the topmost is active:
 * a modal covers the root's views, and iOS presents a second modal only from inside the first.
 */
export function OverlayHost({ isRoot = false }: { isRoot?: boolean }): ReactNode {
  const hostId = useId();
  const isActive = useSheetHostStore(({ hostIds }) => (isRoot ? hostIds.length === 0 : hostIds.at(-1) === hostId));

  useEffect(() => {
    if (isRoot) return;
    useSheetHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useSheetHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId, isRoot]);

  if (!isActive) return null;
  return (
    <>
      <Toast />
      <ConfirmationDialog />
    </>
  );
}
