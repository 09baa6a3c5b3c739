import { WIDGET_FRAGMENT, type FrameMessage, type WidgetMessage } from './frame-protocol';
import { requireElement } from './page';

const isInWidget = location.hash === WIDGET_FRAGMENT && window.parent !== window;
let isWidgetOpen = false;

export function isChatVisible(): boolean {
  return !document.hidden && (!isInWidget || isWidgetOpen);
}

export function notifyWidget(message: FrameMessage): void {
  if (isInWidget) window.parent.postMessage(message, '*');
}

export function watchVisibility(onChange: () => void): void {
  document.addEventListener('visibilitychange', onChange);
  if (!isInWidget) return;
  window.addEventListener('message', ({ source, data }: MessageEvent<Partial<WidgetMessage> | null>) => {
    if (source !== window.parent || typeof data?.isOpen !== 'boolean') return;
    isWidgetOpen = data.isOpen;
    onChange();
  });
  const closeButton = requireElement('#close');
  closeButton.hidden = false;
  closeButton.addEventListener('click', () => notifyWidget({ type: 'close' }));
  document.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape' && !document.querySelector('dialog[open]')) notifyWidget({ type: 'close' });
  });
}
