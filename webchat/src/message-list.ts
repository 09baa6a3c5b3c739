import { isolateDigitGroups } from '@tafaddal/domain';
import { fetchPhoto } from './api-client';
import { LOCALE, requireElement, TEXTS, updateText } from './page';
import type { VisitorMessage } from './protocol';
import type { QueuedMessage } from './send-queue';

/** A queued message has no `sentAt`. */
type ListedMessage = QueuedMessage & Partial<VisitorMessage>;

const list = requireElement('#messages');
const template = requireElement<HTMLTemplateElement>('#message-template');
const timeFormat = new Intl.DateTimeFormat(LOCALE, { timeStyle: 'short', numberingSystem: 'latn' });
const dayFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'long', numberingSystem: 'latn' });
const elementsById = new Map<string, HTMLElement>();

function createLink(href: string, content: Node | string): HTMLAnchorElement {
  const link = Object.assign(document.createElement('a'), { href, target: '_blank', rel: 'noopener' });
  link.append(content);
  return link;
}

function createLineNodes(text: string, boldLines: string[]): (Node | string)[] {
  return text.split(/(\n)/).map((line) => {
    const textContent = isolateDigitGroups(line);
    return boldLines.includes(line) ? Object.assign(document.createElement('strong'), { textContent }) : textContent;
  });
}

function createTextNodes({ text, links = [], boldLines = [] }: ListedMessage): (Node | string)[] {
  const nodes = links.flatMap(({ href, start, end }, index) => [
    ...createLineNodes(text.slice(links[index - 1]?.end, start), boldLines),
    Object.assign(createLink(href, text.slice(start, end)), { dir: 'ltr' }),
  ]);
  return [...nodes, ...createLineNodes(text.slice(links.at(-1)?.end), boldLines)];
}

function createPhoto(photoId: string): HTMLElement {
  const frame = Object.assign(document.createElement('div'), { className: 'photo' });
  async function loadPhoto(): Promise<void> {
    frame.replaceChildren();
    try {
      const url = URL.createObjectURL(await fetchPhoto(photoId));
      frame.append(createLink(url, Object.assign(new Image(), { src: url, alt: TEXTS.photo })));
    } catch {
      frame.append(
        Object.assign(document.createElement('button'), { textContent: TEXTS.photoFailed, onclick: loadPhoto }),
      );
    }
  }
  void loadPhoto();
  return frame;
}

function createMessageElement(message: ListedMessage): HTMLElement {
  const { sender = 'customer', photoIds = [] } = message;
  const element = requireElement('.message', document.importNode(template.content, true));
  element.dataset.sender = sender;
  requireElement('.sender', element).append(TEXTS[sender]);
  const text = requireElement('.text', element);
  text.append(...createTextNodes(message));
  text.before(...photoIds.map(createPhoto));
  elementsById.set(message.id, element);
  return element;
}

function formatDay({ sentAt }: ListedMessage): string {
  const day = dayFormat.format(sentAt ? new Date(sentAt) : new Date());
  return day === dayFormat.format(new Date()) ? TEXTS.today : day;
}

/** Touches only what changed, because a screen reader announces every node that is added to the log. */
export function renderMessages(messages: ListedMessage[]): void {
  let previousDay: string | undefined;
  messages.forEach((message, index) => {
    const element = elementsById.get(message.id) ?? createMessageElement(message);
    const day = formatDay(message);
    updateText(requireElement('.day', element), day === previousDay ? '' : day);
    updateText(
      requireElement('time', element),
      message.sentAt ? timeFormat.format(new Date(message.sentAt)) : TEXTS.sending,
    );
    if (list.children[index] !== element) list.insertBefore(element, list.children[index] ?? null);
    previousDay = day;
  });
}
