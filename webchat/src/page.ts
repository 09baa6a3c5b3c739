import { WEBCHAT_TEXTS } from './texts';

export const LOCALE = document.documentElement.lang === 'en' ? 'en' : 'ar';
export const TEXTS = WEBCHAT_TEXTS[LOCALE];
export const CHAT_PATH = location.pathname.replace(/\/+$/, '');

export function requireElement<Found extends Element = HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): Found {
  const element = parent.querySelector<Found>(selector);
  if (!element) throw new Error(`No element matches selector=${selector}`);
  return element;
}

/** Hides `container` if `text` is empty. Unchanged text is not set again, because a screen reader would repeat it. */
export function updateText(element: HTMLElement, text: string, container = element): void {
  container.hidden = !text;
  if (element.textContent !== text) element.textContent = text;
}
