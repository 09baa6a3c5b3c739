import { DAY_MS } from '@tafaddal/domain';
import { WIDGET_FRAGMENT, type FrameMessage, type WidgetMessage } from './frame-protocol';
import { CHAT_ICON_PATH, CLOSE_ICON_PATH } from './icons';
import { createStoredValue } from './stored-value';
import './styles/base.css';
import './styles/widget.css';

/** The CSS imported above. The server declares it around this script. */
declare const WIDGET_STYLE: string;

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const LABELS = {
  ar: { chat: 'تحدّث معنا', unread: 'ردود جديدة' },
  en: { chat: 'Chat with us', unread: 'New replies' },
};

const chatUrl = new URL('.', (document.currentScript as HTMLScriptElement).src);
const locale = navigator.languages.find((language) => /^(ar|en)\b/.test(language))?.startsWith('en') ? 'en' : 'ar';
const labels = LABELS[locale];
const lastChatTime = createStoredValue(chatUrl.pathname, 'lastChatTime', 0);

const launcher = Object.assign(document.createElement('button'), { type: 'button', className: 'launcher' });
const badge = Object.assign(document.createElement('span'), { className: 'badge' });
const frame = Object.assign(document.createElement('iframe'), { title: labels.chat });
const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
const iconPath = document.createElementNS(SVG_NAMESPACE, 'path');
let isOpen = false;
let unreadCount = 0;

function renderWidget(): void {
  frame.hidden = !isOpen;
  badge.hidden = isOpen || unreadCount === 0;
  badge.textContent = String(unreadCount);
  iconPath.setAttribute('d', isOpen ? CLOSE_ICON_PATH : CHAT_ICON_PATH);
  launcher.setAttribute('aria-expanded', String(isOpen));
  launcher.setAttribute('aria-label', badge.hidden ? labels.chat : `${labels.chat}. ${labels.unread}: ${unreadCount}`);
}

function loadFrame(): void {
  frame.src ||= chatUrl.href + WIDGET_FRAGMENT;
}

function notifyFrame(): void {
  // The frame's origin is the host page's until it has loaded, and the message is not confidential.
  frame.contentWindow?.postMessage({ isOpen } satisfies WidgetMessage, '*');
}

function setOpen(value: boolean): void {
  isOpen = value;
  loadFrame();
  renderWidget();
  notifyFrame();
  (isOpen ? frame : launcher).focus();
}

function receiveFrameMessage({ source, origin, data }: MessageEvent<FrameMessage>): void {
  if (source !== frame.contentWindow || origin !== chatUrl.origin) return;
  if (data.type === 'close') return setOpen(false);
  if (isOpen) lastChatTime.set(Date.now());
  unreadCount = data.unreadCount;
  renderWidget();
}

/** A shadow root keeps the host page's CSS out, and a constructed sheet is not subject to its CSP. */
function mountWidget(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(WIDGET_STYLE);
  const host = Object.assign(document.createElement('tafaddal-chat'), { lang: locale });
  const root = host.attachShadow({ mode: 'open' });
  root.adoptedStyleSheets = [sheet];
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.append(iconPath);
  launcher.append(icon, badge);
  root.append(launcher, frame);

  launcher.addEventListener('click', () => setOpen(!isOpen));
  frame.addEventListener('load', notifyFrame);
  window.addEventListener('message', receiveFrameMessage);
  // Only a visitor who may be awaiting a reply loads the chat before they open it.
  if (Date.now() - lastChatTime.get() < DAY_MS) loadFrame();
  renderWidget();
  document.body.append(host);
}

if (document.readyState === 'loading') document.addEventListener('DOMContentLoaded', mountWidget);
else mountWidget();
