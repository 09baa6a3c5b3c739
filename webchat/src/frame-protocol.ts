/** The fragment with which the widget loads the chat page. */
export const WIDGET_FRAGMENT = '#widget';

/** From the widget to the chat page. */
export interface WidgetMessage {
  isOpen: boolean;
}

/** From the chat page to the widget. Any site can embed the page, so these never hold conversation content. */
export type FrameMessage = { type: 'close' } | { type: 'conversation'; unreadCount: number };
