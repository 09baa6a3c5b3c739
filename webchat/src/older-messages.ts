import { requireElement, TEXTS } from './page';

const button = requireElement<HTMLButtonElement>('#older-messages');

/** The welcome marks the start of the conversation, so the button replaces it. */
export function renderOlderMessagesButton(hasOlderMessages: boolean): void {
  button.hidden = !hasOlderMessages;
  requireElement('.welcome').hidden = hasOlderMessages;
}

export function setUpOlderMessagesButton(loadOlderMessages: () => Promise<void>): void {
  button.addEventListener('click', async () => {
    button.disabled = true;
    button.textContent = TEXTS.loading;
    button.textContent = await loadOlderMessages().then(
      () => TEXTS.olderMessages,
      () => TEXTS.olderMessagesFailed,
    );
    button.disabled = false;
  });
}
