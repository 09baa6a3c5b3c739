import type { ReactNode } from 'react';
import type { Layer } from './layer.store';

export interface LayerStackProps {
  layers: Layer[];
  /** Rendered above the top layer, inside its focus trap. */
  overlay: ReactNode;
}
