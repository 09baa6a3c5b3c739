import { isolateDigitGroups } from '@tafaddal/domain';
import { fetchFile } from './api-client';
import { createFileButton, createLink, createPhoto, decodePhoto } from './message-files';
import { LOCALE, requireElement, TEXTS, updateText } from './page';
import type { NewVisitorMessage, VisitorMessage } from './protocol';

/** A queued message has no `sentAt`. */
type ListedMessage = NewVisitorMessage & Partial<VisitorMessage>;

const list = requireElement('#messages');
const template = requireElement<HTMLTemplateElement>('#message-template');
const timeFormat = new Intl.DateTimeFormat(LOCALE, { timeStyle: 'short', numberingSystem: 'latn' });
const dayFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'long', numberingSystem: 'latn' });
const elementsById = new Map<string, HTMLElement>();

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

function createQuote(quotedMessage: ListedMessage | undefined): HTMLElement {
  const { text, photoIds = [], files: [file] = [] } = quotedMessage ?? {};
  const textContent = text || file?.fileName || (photoIds.length > 0 ? TEXTS.photo : TEXTS.earlierMessage);
  return Object.assign(document.createElement('blockquote'), { textContent, dir: 'auto' });
}

function createMessageElement(message: ListedMessage, messages: ListedMessage[]): HTMLElement {
  const { sender = 'customer', photoIds = [], files = [], photoBase64, quotedId } = message;
  const element = requireElement('.message', document.importNode(template.content, true));
  element.dataset.sender = sender;
  requireElement('.sender', element).append(TEXTS[sender]);
  const text = requireElement('.text', element);
  text.append(...createTextNodes(message));
  if (quotedId) text.before(createQuote(messages.find(({ id }) => id === quotedId)));
  if (photoBase64) text.before(createPhoto(() => decodePhoto(photoBase64)));
  text.before(...photoIds.map((id) => createPhoto(() => fetchFile(id))), ...files.map(createFileButton));
  elementsById.set(message.id, element);
  return element;
}

function formatDay({ sentAt }: ListedMessage): string {
  const day = dayFormat.format(sentAt ? new Date(sentAt) : new Date());
  return day === dayFormat.format(new Date()) ? TEXTS.today : day;
}

function formatStatus({ sentAt, inboundSequence = Infinity }: ListedMessage, readSequence: number): string {
  if (!sentAt) return TEXTS.sending;
  const time = timeFormat.format(new Date(sentAt));
  return inboundSequence <= readSequence ? `${time} · ${TEXTS.seen}` : time;
}

/** Touches only what changed, because a screen reader announces every node that is added to the log. */
export function renderMessages(messages: ListedMessage[]): void {
  let previousDay: string | undefined;
  const readSequence = Math.max(...messages.map((message) => message.readSequence ?? 0));
  messages.forEach((message, index) => {
    const element = elementsById.get(message.id) ?? createMessageElement(message, messages);
    const day = formatDay(message);
    updateText(requireElement('.day', element), day === previousDay ? '' : day);
    updateText(requireElement('time', element), formatStatus(message, readSequence));
    if (list.children[index] !== element) list.insertBefore(element, list.children[index] ?? null);
    previousDay = day;
  });
  while (list.children.length > messages.length) list.lastElementChild?.remove();
}
