import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Modal, View } from 'react-native';
import { useStyles } from './layer-stack.styles';
import type { LayerStackProps } from './layer-stack.types';

function LayerView({
  label,
  isCovered,
  children,
}: PropsWithChildren<{ label: string; isCovered: boolean }>): ReactNode {
  const styles = useStyles();
  const viewRef = useRef<View>(null);

  // A screen reader moves its focus when a Modal appears, but not when the Modal's content changes.
  useEffect(() => {
    if (!isCovered && viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
  }, [isCovered]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      aria-label={label}
      aria-hidden={isCovered}
      style={[styles.layer, isCovered && styles.covered]}
    >
      {children}
    </View>
  );
}

/** The app's only native Modal. If two close together, iOS dismisses one, and the other blocks every touch. */
export function LayerStack({ layers, overlay }: LayerStackProps): ReactNode {
  const topLayer = layers.at(-1);
  return (
    <Modal
      visible={topLayer !== undefined}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // By default a modal rotates an iPhone to portrait.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => topLayer?.onClose()}
    >
      {layers.map((layer) => (
        <LayerView key={layer.id} label={layer.label} isCovered={layer !== topLayer}>
          {layer.content}
        </LayerView>
      ))}
      {overlay}
    </Modal>
  );
}
