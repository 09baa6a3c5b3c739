import type { PushNotification } from '../../fakes/push-gateway';
import type { ReceivedMail } from '../../fakes/smtp-server';
import { callConsole } from './api';
import { createCaption, createElement, formatTime, renderList } from './dom';

const VISIBLE_ENTRY_COUNT = 30;

function renderMail({ to, subject, html, code, receivedAt }: ReceivedMail): Node {
  const heading = createElement(
    'div',
    {},
    createElement('bdi', {}, subject),
    createCaption(to, formatTime(receivedAt)),
  );
  const summary = createElement('summary', {}, heading, createElement('span', { className: 'code' }, code ?? ''));
  const body = createElement('iframe', { title: subject, srcdoc: html, loading: 'lazy' });
  body.setAttribute('sandbox', '');
  return createElement('details', { className: 'entry' }, summary, body);
}

function renderPushNotification({ userId, payload }: PushNotification): Node {
  const lines = [payload.title, payload.body].map((text) => createElement('p', { dir: 'auto' }, text));
  return createElement('div', { className: 'entry' }, ...lines, createCaption(`User ${userId} · ${payload.priority}`));
}

export async function refreshNotifications(): Promise<void> {
  const [mails, notifications] = await Promise.all([callConsole('listMail'), callConsole('listPushNotifications')]);
  const selectNewest = <Item>(items: Item[]): Item[] => items.slice(-VISIBLE_ENTRY_COUNT).reverse();
  renderList(
    '#latest-code',
    mails.filter(({ code }) => code).slice(-1),
    renderMail,
    'Request a sign-in code in the app.',
  );
  renderList('#mail', selectNewest(mails), renderMail, 'Codes, invitations and alerts appear here.');
  renderList('#push', selectNewest(notifications), renderPushNotification, 'Handovers and alerts appear here.');
}
