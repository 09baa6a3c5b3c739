import type { ChannelKind } from '@tafaddal/domain';
import type { MetaCustomer } from '../../fakes/graph/graph-store';
import type { CustomerContent } from '../../fakes/graph/webhook-sender';
import { callConsole } from './api';
import { createCaption, createElement, createListener, formatTime, getElement, renderList } from './dom';
import { createButtonTap, PROVIDER_SAMPLES } from './provider-samples';

interface Bubble {
  text: string;
  sentAt: number;
  state: 'own' | 'read' | 'unread';
  buttons?: { label: string; content: CustomerContent }[];
}

const SAMPLE_MESSAGES: Record<string, CustomerContent> = {
  'Ask for the hours': 'شو أوقات الدوام عندكم؟',
  'Ask for a person': 'بدي أحكي مع موظف',
  'Place an order': 'أبغى 2 كيلو كنافة ونص كيلو بقلاوة الخميس 5 العصر توصيل',
  'Ask for an appointment': 'أبغى موعد تنظيف بكرة الساعة 5 العصر',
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
  const replies = (await callConsole('listSentMessages', customerId)).map((message): Bubble => {
    const { id, type, text, sentAt, isRead } = message;
    const buttons = message.buttons?.map((button) => ({ label: button.text, content: createButtonTap(id, button) }));
    return { text: type === 'text' ? text : `[${type}] ${text}`, sentAt, state: isRead ? 'read' : 'unread', buttons };
  });
  return [...ownBubbles, ...replies].sort((first, second) => second.sentAt - first.sentAt);
}

function renderBubble({ text, sentAt, state, buttons = [] }: Bubble): Node {
  const caption = createCaption(formatTime(sentAt), ...(state === 'own' ? [] : [state]));
  const buttonElements = buttons.map(({ label, content }) =>
    createElement('button', { type: 'button', onclick: createListener(() => sendMessage(content)) }, label),
  );
  return createElement(
    'div',
    { className: `bubble ${state}` },
    createElement('p', { dir: 'auto' }, text),
    ...buttonElements,
    caption,
  );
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
  if (customer && kind === 'whatsapp') {
    for (const [label, status] of [
      ['Approve templates', 'APPROVED'],
      ['Reject templates', 'REJECTED'],
    ] as const) {
      actions.push({ label, run: () => callConsole('setTemplateStatus', customer.accountId, status) });
    }
  }
  renderList('#samples', actions, ({ label, run }) =>
    createElement('button', { type: 'button', onclick: createListener(run) }, label),
  );
}
