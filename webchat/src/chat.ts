import { getErrorReason } from './api-client';
import { focusComposer, setUpComposer, setUpPhotoButton } from './composer';
import { createConversationSync } from './conversation-sync';
import { setUpDetailsDialog, showDetailsPrompt } from './details-dialog';
import { renderMessages } from './message-list';
import { renderOlderMessagesButton, setUpOlderMessagesButton } from './older-messages';
import { requireElement, TEXTS, updateText } from './page';
import type { NewVisitorMessage, VisitorMessage } from './protocol';
import { resizePhoto } from './resize-photo';
import { enqueueMessage, listQueuedMessages } from './send-queue';
import { isChatVisible, notifyWidget, watchVisibility } from './visibility';
import './styles/base.css';
import './styles/layout.css';
import './styles/messages.css';
import './styles/forms.css';

let storedMessages: VisitorMessage[] = [];

function renderConversation(): void {
  // A message whose response was lost is both stored and still queued.
  const unsentMessages = listQueuedMessages().filter((queued) => !storedMessages.some(({ id }) => id === queued.id));
  renderMessages([...storedMessages, ...unsentMessages]);
  if (storedMessages.length === 0) return;
  showDetailsPrompt();
  const unreadReplies = storedMessages.filter(
    ({ sender, deliveryState }) => sender !== 'customer' && deliveryState !== 'seen',
  );
  notifyWidget({ type: 'conversation', unreadCount: unreadReplies.length });
}

function getNoticeText(error: unknown): string {
  if (!error) return '';
  const reason = getErrorReason(error);
  if (reason === 'rate_limited') return TEXTS.rateLimited;
  return reason === 'not_found' ? TEXTS.unavailable : TEXTS.disconnected;
}

function renderNotice(error: unknown): void {
  updateText(requireElement('#notice p'), getNoticeText(error), requireElement('#notice'));
}

function renderPhotoNotice(text: string): void {
  updateText(requireElement('#photo-notice p'), text, requireElement('#photo-notice'));
}

const { syncConversation, loadOlderMessages } = createConversationSync({
  isVisible: isChatVisible,
  onMessages(messages, hasOlderMessages) {
    renderOlderMessagesButton(hasOlderMessages);
    storedMessages = messages;
    renderConversation();
  },
  onSettled: renderNotice,
  onRefused() {
    renderPhotoNotice(TEXTS.photoRefused);
    renderConversation();
  },
});

function sendMessage(content: Omit<NewVisitorMessage, 'id'>): void {
  renderPhotoNotice('');
  enqueueMessage(content);
  renderConversation();
  // The scroller's direction is reversed, so 0 is its bottom.
  requireElement('#scroller').scrollTop = 0;
  syncConversation();
}

setUpComposer((text) => sendMessage({ text }));
setUpPhotoButton((file) =>
  resizePhoto(file).then(
    (photoBase64) => sendMessage({ text: '', photoBase64 }),
    () => renderPhotoNotice(TEXTS.photoUnreadable),
  ),
);
setUpDetailsDialog();
setUpOlderMessagesButton(loadOlderMessages);
watchVisibility(() => {
  if (!isChatVisible()) return;
  focusComposer();
  syncConversation();
});
requireElement('#retry').addEventListener('click', syncConversation);
window.addEventListener('online', syncConversation);

renderConversation();
syncConversation();
