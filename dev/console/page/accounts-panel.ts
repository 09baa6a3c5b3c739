import type { MetaChannelKind } from '@tafaddal/domain';
import { callConsole, CHANNEL_LABELS } from './api';
import { createElement, createListener, renderList } from './dom';

const EXTERNAL_ID_LABELS = { whatsapp: 'Phone number ID', instagram: 'Instagram account ID', messenger: 'Page ID' };

async function showNewAccount(kind: MetaChannelKind): Promise<void> {
  const account = await callConsole('createAccount', kind);
  const fields = Object.entries({
    [EXTERNAL_ID_LABELS[kind]]: account.externalId,
    ...(account.businessAccountId && { 'WhatsApp Business account ID': account.businessAccountId }),
    'Access token': account.accessToken,
    'App secret': account.appSecret,
  });
  renderList('#account', fields, ([label, value]) =>
    createElement('div', {}, createElement('dt', {}, label), createElement('dd', {}, value)),
  );
}

export function initializeAccounts(): void {
  renderList('#account-kinds', Object.keys(EXTERNAL_ID_LABELS) as MetaChannelKind[], (kind) =>
    createElement('button', { onclick: createListener(() => showNewAccount(kind)) }, CHANNEL_LABELS[kind]),
  );
}
