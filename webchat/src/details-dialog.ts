import { getErrorReason, postDetails } from './api-client';
import { CHAT_PATH, requireElement, TEXTS } from './page';
import { createStoredValue } from './stored-value';

const promptButton = requireElement('#details-prompt');
const dialog = requireElement<HTMLDialogElement>('#details');
const nameInput = requireElement<HTMLInputElement>('[name=name]', dialog);
const phoneInput = requireElement<HTMLInputElement>('[name=phone]', dialog);
const saveButton = requireElement<HTMLButtonElement>('.primary', dialog);
const hasSavedDetails = createStoredValue(CHAT_PATH, 'hasSavedDetails', false);

function showError(text: string): void {
  requireElement('#details-error').textContent = text;
  phoneInput.setAttribute('aria-invalid', String(text === TEXTS.phoneInvalid));
}

async function saveDetails(event: Event): Promise<void> {
  event.preventDefault();
  const details = { name: nameInput.value.trim(), phone: phoneInput.value.trim() };
  if (!details.name && !details.phone) return showError(TEXTS.detailsEmpty);
  showError('');
  saveButton.disabled = true;
  try {
    await postDetails(details);
    hasSavedDetails.set(true);
    dialog.close();
    promptButton.hidden = true;
    requireElement('#details-saved').textContent = TEXTS.detailsSaved;
  } catch (error) {
    const reason = getErrorReason(error);
    showError(reason === 'phone_invalid' || reason === 'invalid_input' ? TEXTS.phoneInvalid : TEXTS.saveFailed);
  } finally {
    saveButton.disabled = false;
  }
}

/** The details belong to the customer record, which the visitor's first message creates. */
export function showDetailsPrompt(): void {
  promptButton.hidden = hasSavedDetails.get();
}

export function setUpDetailsDialog(): void {
  promptButton.addEventListener('click', () => dialog.showModal());
  requireElement('#details-cancel').addEventListener('click', () => dialog.close());
  dialog.addEventListener('submit', saveDetails);
}
