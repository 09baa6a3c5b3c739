import { useContextBridge } from 'its-fine';
import { createContext, createElement, use, useId, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, Platform } from 'react-native';
import { LayerBoundary } from './layer-boundary';
import { removeLayer, upsertLayer, type Layer } from './layer.store';

const ParentLayerIdContext = createContext('');

/**
 * Renders `children` as a layer of `OverlayHost`, with the caller's contexts and error boundary. The layer covers the
 * window and traps the focus. Open while mounted. `children` commit after the caller, so an effect that needs their
 * refs belongs in one of them.
 */
export function TransparentModal({ children, ...options }: PropsWithChildren<Omit<Layer, 'id' | 'content'>>): null {
  const id = `${use(ParentLayerIdContext)}${useId()}/`;
  const contextBridge = useContextBridge();
  const [contentError, setContentError] = useState<Error | null>(null);

  useLayoutEffect(() => {
    // On a phone, a covered input would keep the focus and the keyboard.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);

  useLayoutEffect(() => {
    const content = (
      <ParentLayerIdContext value={id}>
        <LayerBoundary onError={setContentError}>{children}</LayerBoundary>
      </ParentLayerIdContext>
    );
    upsertLayer({ ...options, id, content: createElement(contextBridge, null, content) });
  }, [id, children, options, contextBridge]);

  if (contentError) throw contentError;
  return null;
}
