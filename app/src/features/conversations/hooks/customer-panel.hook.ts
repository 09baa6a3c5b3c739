import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createUserStore } from '@/infrastructure/storage/user-storage';

// Below this width the rail, the list and the panel leave too little room for the messages.
const DOCKED_PANEL_MIN_WIDTH = 1200;

const useDockedPanelStore = createUserStore('customerPanel', { isOpen: true });

export type PanelPlacement = 'docked' | 'sheet' | 'closed';

/** The docked panel keeps its state from one conversation to the next; the sheet opens only on request. */
export function useCustomerPanel(): { placement: PanelPlacement; open: () => void; close: () => void } {
  const canDock = useWindowDimensions().width >= DOCKED_PANEL_MIN_WIDTH;
  const isDockedPanelOpen = useDockedPanelStore((state) => state.isOpen);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setIsOpen = canDock ? (isOpen: boolean): void => useDockedPanelStore.setState({ isOpen }) : setIsSheetOpen;
  const placement = canDock ? isDockedPanelOpen && 'docked' : isSheetOpen && 'sheet';
  return { placement: placement || 'closed', open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
