import type { ChannelKind } from '@tafaddal/domain';
import type { MetaCustomer } from '../../fakes/graph/graph-store';
import type { CustomerContent } from '../../fakes/graph/webhook-sender';
import { callConsole } from './api';
import { createCaption, createElement, createListener, formatTime, getElement, renderList } from './dom';
import { PROVIDER_SAMPLES } from './provider-samples';

interface Bubble {
  text: string;
  sentAt: number;
  state: 'own' | 'read' | 'unread';
}

const SAMPLE_MESSAGES: Record<string, CustomerContent> = {
  'Ask for the hours': 'شو أوقات الدوام عندكم؟',
  'Ask for a person': 'بدي أحكي مع موظف',
  Photo: { type: 'photo' },
  'Voice note': { type: 'voice' },
  Document: { type: 'document', fileName: 'طلبية الخميس.txt' },
  Location: { type: 'location', latitude: 31.9539, longitude: 35.9106, name: 'جبل عمّان' },
};

const SAMPLES_BY_KIND: Partial<Record<ChannelKind, Record<string, CustomerContent>>> = PROVIDER_SAMPLES;

const SEND_FAULTS = {
  'Refuse the next reply': { error: { code: 131026 } },
  'Deliver the next reply, but respond 500': { status: 500, isDelivered: true },
};

let currentCustomerId = '';

async function loadBubbles(customerId: string): Promise<Bubble[]> {
  const ownBubbles = (await callConsole('listCustomerMessages', customerId)).map(({ content, sentAt }): Bubble => {
    return { text: typeof content === 'string' ? content : `[${content.type}]`, sentAt, state: 'own' };
  });
  const replies = (await callConsole('listSentMessages', customerId)).map(({ type, text, sentAt, isRead }): Bubble => {
    return { text: type === 'text' ? text : `[${type}] ${text}`, sentAt, state: isRead ? 'read' : 'unread' };
  });
  return [...ownBubbles, ...replies].sort((first, second) => second.sentAt - first.sentAt);
}

function renderBubble({ text, sentAt, state }: Bubble): Node {
  const caption = createCaption(formatTime(sentAt), ...(state === 'own' ? [] : [state]));
  return createElement('div', { className: `bubble ${state}` }, createElement('p', { dir: 'auto' }, text), caption);
}

/** Shows what `customer` has sent to and received from the fake Graph API. */
export async function refreshChat(customer: MetaCustomer | undefined, kind?: ChannelKind): Promise<void> {
  currentCustomerId = customer?.id ?? '';
  const bubbles = customer ? await loadBubbles(customer.id) : [];
  getElement('#chat-title').textContent = customer?.name ?? customer?.phone ?? 'No customer';
  getElement<HTMLFieldSetElement>('#composer fieldset').disabled = !customer;
  getElement<HTMLButtonElement>('#mark-read').disabled = !bubbles.some(({ state }) => state === 'unread');
  renderList('#messages', bubbles, renderBubble, customer ? 'Write a message below.' : 'Add a customer first.');
  renderSampleButtons(customer, kind);
}

function sendMessage(content: CustomerContent): Promise<void> {
  return callConsole('sendCustomerMessage', currentCustomerId, content);
}

export function initializeChat(): void {
  const input = getElement<HTMLInputElement>('#composer input');
  getElement('#mark-read').onclick = createListener(() => callConsole('markRead', currentCustomerId));
  getElement('#composer').onsubmit = createListener(async () => {
    await sendMessage(input.value);
    input.value = '';
  });
}

function renderSampleButtons(customer: MetaCustomer | undefined, kind?: ChannelKind): void {
  const input = getElement<HTMLInputElement>('#composer input');
  const samples = { ...SAMPLE_MESSAGES, ...(kind && SAMPLES_BY_KIND[kind]) };
  const actions: { label: string; run(): Promise<unknown> }[] = [
    ...Object.entries(samples).map(([label, content]) => ({ label, run: () => sendMessage(content) })),
    {
      label: 'Question with an automatic greeting',
      run: () => sendMessage('هل عندكم توصيل؟').then(() => callConsole('sendAutomaticGreeting', currentCustomerId)),
    },
    {
      label: 'Edit the last one to the typed text',
      run: async () => {
        if (input.reportValidity()) await callConsole('editLastCustomerMessage', currentCustomerId, input.value);
      },
    },
    ...Object.entries(SEND_FAULTS).map(([label, response]) => ({
      label,
      run: () => callConsole('enqueueSendResponse', response, { containing: currentCustomerId }),
    })),
  ];
  if (customer?.phone) {
    actions.push({ label: 'Change number', run: () => callConsole('changeCustomerNumber', currentCustomerId) });
  }
  renderList('#samples', actions, ({ label, run }) =>
    createElement('button', { type: 'button', onclick: createListener(run) }, label),
  );
}
