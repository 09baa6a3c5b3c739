import { CUSTOMER_NAME_MAX_LENGTH, type Locale } from '@tafaddal/domain';
import escapeHtml from 'escape-html';
import {
  CHAT_ICON_PATH,
  CLOSE_ICON_PATH,
  DOWNLOAD_ICON_PATH,
  PERSON_ICON_PATH,
  PHOTO_ICON_PATH,
  PLAY_ICON_PATH,
  SEND_ICON_PATH,
  SPARKLES_ICON_PATH,
} from './icons';
import { WEBCHAT_TEXTS, type WebchatTexts } from './texts';

export interface Business {
  name: string;
  isOpen: boolean;
  hasAssistant: boolean;
}

export interface Bundle {
  script: string;
  style: string;
}

function renderIcon(path: string): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}

function renderDocument(
  locale: Locale,
  { title, style, body }: { title: string; style: string; body: string },
): string {
  return `<!doctype html>
<html lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
  <meta name="robots" content="noindex">
  <link rel="icon" href="data:,">
  <title>${escapeHtml(title)}</title>
  <style>${style}</style>
</head>
<body>${body}</body>
</html>`;
}

function renderHeader(texts: WebchatTexts, { name, isOpen }: Business): string {
  const [initial = ''] = name;
  return `<header class="header">
  <span class="avatar" aria-hidden="true">${escapeHtml(initial)}</span>
  <div class="identity">
    <h1 dir="auto">${escapeHtml(name)}</h1>
    <p class="hours" data-open="${isOpen}">${isOpen ? texts.openNow : texts.closedNow}</p>
  </div>
  <button id="close" class="icon-button" aria-label="${texts.close}" hidden>${renderIcon(CLOSE_ICON_PATH)}</button>
</header>`;
}

function renderConversation(texts: WebchatTexts, { hasAssistant }: Business): string {
  return `<section id="scroller" class="scroller" tabindex="0" aria-label="${texts.conversation}"><div class="thread">
  <div class="welcome">
    <span class="tile">${renderIcon(CHAT_ICON_PATH)}</span>
    <h2>${texts.welcomeTitle}</h2>
    <p>${texts.welcomeMessage}</p>
    ${hasAssistant ? `<p class="disclosure">${renderIcon(SPARKLES_ICON_PATH)}${texts.assistantDisclosure}</p>` : ''}
  </div>
  <button id="older-messages" class="chip" hidden>${texts.olderMessages}</button>
  <div id="messages" class="messages" role="log"></div>
  <button id="details-prompt" class="chip" hidden>${renderIcon(PERSON_ICON_PATH)}${texts.detailsPrompt}</button>
  <p id="details-saved" class="confirmation" role="status"></p>
</div></section>
<template id="message-template"><div class="message">
  <p class="day" hidden></p>
  <div class="bubble"><p class="sender">${renderIcon(SPARKLES_ICON_PATH)}</p><p class="text" dir="auto"></p></div>
  <time aria-live="off"></time>
</div></template>
<template id="audio-icon">${renderIcon(PLAY_ICON_PATH)}</template>
<template id="document-icon">${renderIcon(DOWNLOAD_ICON_PATH)}</template>`;
}

function renderComposer(texts: WebchatTexts): string {
  return `<div id="notice" class="notice" hidden><p role="alert"></p><button id="retry">${texts.retry}</button></div>
<div id="photo-notice" class="notice" hidden><p role="alert"></p></div>
<form id="composer" class="composer">
  <input type="file" accept="image/*" hidden>
  <button id="attach" type="button" class="icon-button" aria-label="${texts.sendPhoto}">${renderIcon(PHOTO_ICON_PATH)}</button>
  <textarea rows="1" enterkeyhint="send" aria-label="${texts.messageLabel}" placeholder="${texts.messagePlaceholder}"></textarea>
  <button class="icon-button send" aria-label="${texts.send}">${renderIcon(SEND_ICON_PATH)}</button>
</form>
<p class="credit">${texts.poweredBy}</p>`;
}

function renderDetailsDialog(texts: WebchatTexts): string {
  return `<dialog id="details" aria-labelledby="details-title"><form novalidate>
  <h2 id="details-title">${texts.detailsTitle}</h2>
  <p>${texts.detailsMessage}</p>
  <label>${texts.name}<input name="name" autocomplete="name" maxlength="${CUSTOMER_NAME_MAX_LENGTH}"></label>
  <label>${texts.phone}<input name="phone" type="tel" autocomplete="tel" dir="ltr" aria-describedby="details-error"></label>
  <p id="details-error" class="error" role="alert"></p>
  <div class="actions">
    <button class="button primary">${texts.save}</button>
    <button id="details-cancel" class="button" type="button">${texts.cancel}</button>
  </div>
</form></dialog>`;
}

export function renderChatPage(locale: Locale, { script, style }: Bundle, business: Business): string {
  const texts = WEBCHAT_TEXTS[locale];
  const chat = [renderHeader(texts, business), renderConversation(texts, business), renderComposer(texts)].join('');
  const body = `<main class="chat">${chat}</main>${renderDetailsDialog(texts)}<script>${script}</script>`;
  return renderDocument(locale, { title: business.name, style, body });
}

export function renderUnavailablePage(locale: Locale, { style }: Bundle): string {
  const { unavailableTitle, unavailable } = WEBCHAT_TEXTS[locale];
  const body = `<main class="welcome">
  <span class="tile">${renderIcon(CHAT_ICON_PATH)}</span><h1>${unavailableTitle}</h1><p>${unavailable}</p>
</main>`;
  return renderDocument(locale, { title: unavailableTitle, style, body });
}
