import { create } from 'zustand';

export const useProjectSwitcherStore = create(() => ({ isOpen: false }));

export function openProjectSwitcher(): void {
  useProjectSwitcherStore.setState({ isOpen: true });
}

export function closeProjectSwitcher(): void {
  useProjectSwitcherStore.setState({ isOpen: false });
}
