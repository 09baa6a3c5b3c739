import { useEffect, useState, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import type { LayerStackProps } from './layer-stack.types';

/** In a browser, Modal is an element with the role `dialog` that traps the focus and handles Escape. */
function DialogElement(props: ModalProps): ReactNode {
  // react-native-web records the element to which the focus returns only after an `autoFocus` took it.
  const [previousFocus] = useState(document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      // A layer that replaces this one may already hold the focus.
      if (document.activeElement === document.body) previousFocus?.focus();
    },
    [previousFocus],
  );
  return <Modal transparent {...props} />;
}

export function LayerStack({ layers, overlay }: LayerStackProps): ReactNode {
  const topLayer = layers.at(-1);
  return layers.map((layer) => (
    <DialogElement
      key={layer.id}
      aria-label={layer.label}
      aria-hidden={layer !== topLayer}
      onRequestClose={layer.onClose}
    >
      {layer.content}
      {layer === topLayer && overlay}
    </DialogElement>
  ));
}
