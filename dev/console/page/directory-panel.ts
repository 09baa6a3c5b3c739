import type { MetaCustomer } from '../../fakes/graph/graph-store';
import type { ChannelSummary } from '../channel-directory';
import { callConsole, CHANNEL_LABELS } from './api';
import { refreshChat } from './chat-panel';
import { createCaption, createElement, createListener, getElement, renderList } from './dom';

const channelSelect = getElement<HTMLSelectElement>('#channel');
const webchatFrame = getElement<HTMLIFrameElement>('#webchat');

let selectedCustomerId: string | undefined;

function selectCustomer(customerId: string): Promise<void> {
  selectedCustomerId = customerId;
  return refreshDirectory();
}

function renderCustomer({
  id,
  name,
  phone,
  isSelected,
}: Omit<MetaCustomer, 'lastMessageAt'> & { isSelected: boolean }): Node {
  const properties = { ariaCurrent: String(isSelected), onclick: createListener(() => selectCustomer(id)) };
  return createElement('button', properties, createElement('bdi', {}, name ?? 'No name'), createCaption(phone ?? id));
}

async function refreshChannels(): Promise<ChannelSummary | undefined> {
  const channels = await callConsole('listChannels');
  const channel = channels.find(({ externalId }) => externalId === channelSelect.value) ?? channels[0];
  renderList('#channel', channels, ({ kind, projectName, externalId }) => {
    const properties = { value: externalId, selected: externalId === channel?.externalId };
    return createElement('option', properties, `${CHANNEL_LABELS[kind]} · ${projectName}`);
  });
  return channel;
}

async function loadWebchat(channel: ChannelSummary): Promise<void> {
  if (webchatFrame.dataset.externalId === channel.externalId) return;
  webchatFrame.dataset.externalId = channel.externalId;
  webchatFrame.src = (await callConsole('getChatUrl', channel)) ?? '';
}

export async function refreshDirectory(): Promise<void> {
  const channel = await refreshChannels();
  const isWebchat = channel?.kind === 'webchat';
  webchatFrame.hidden = !isWebchat;
  getElement('#chat').hidden = isWebchat;
  getElement('#new-customer').hidden = isWebchat || !channel;

  const customers = channel ? await callConsole('listCustomers', channel.externalId) : [];
  const selectedCustomer = customers.find(({ id }) => id === selectedCustomerId) ?? customers[0];
  const rows = customers.map((customer) => ({ ...customer, isSelected: customer === selectedCustomer }));
  renderList('#customers', rows, renderCustomer, isWebchat ? 'This is the chat page that visitors see.' : '');
  await (isWebchat ? loadWebchat(channel) : refreshChat(selectedCustomer, channel?.kind));
}

export function initializeDirectory(): void {
  const nameInput = getElement<HTMLInputElement>('#new-customer input');
  channelSelect.onchange = createListener(refreshDirectory);
  getElement('#new-customer').onsubmit = createListener(async () => {
    const customer = await callConsole('createCustomer', channelSelect.value, { name: nameInput.value });
    nameInput.value = '';
    await selectCustomer(customer.id);
  });
}
