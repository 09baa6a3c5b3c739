import type { ReactNode } from 'react';
import { LayerStack } from './layer-stack';
import { useLayerStore } from './layer.store';
import { Toast } from './toast';

/** Renders every open sheet, menu and dialog, and the toast above them. */
export function OverlayHost(): ReactNode {
  const { layers } = useLayerStore();
  const topLayer = layers.at(-1);
  return (
    <>
      <LayerStack layers={layers} overlay={topLayer && <Toast layer={topLayer} />} />
      {!topLayer && <Toast />}
    </>
  );
}
