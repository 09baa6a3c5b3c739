import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { ToastPlacement } from './toast-placement.hook';

export interface Layer {
  /** Starts with the id of the layer in whose content it is mounted. */
  id: string;
  /** The accessible name of the dialog. */
  label: string;
  /** Called on Escape and on Android's back button. */
  onClose: () => void;
  /** Replaces the default placement while this is the top layer. */
  toastPlacement?: ToastPlacement;
  content: ReactNode;
}

/** The open sheets, menus and dialogs, from bottom to top. */
export const useLayerStore = create<{ layers: Layer[] }>(() => ({ layers: [] }));

/** Replaces the layer that has the same `id`, or adds `layer` on top. */
export function upsertLayer(layer: Layer): void {
  useLayerStore.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((current) => (current.id === layer.id ? layer : current))
      : [...layers, layer],
  }));
}

/** Also removes the descendants, whose focus traps would otherwise outlive the layer and prevent the focus return. */
export function removeLayer(layerId: string): void {
  useLayerStore.setState(({ layers }) => ({ layers: layers.filter(({ id }) => !id.startsWith(layerId)) }));
}
