import { LIMITS } from '@tafaddal/domain';
import { CHAT_PATH, requireElement, TEXTS } from './page';
import { createStoredValue } from './stored-value';

const form = requireElement<HTMLFormElement>('#composer');
const input = requireElement<HTMLTextAreaElement>('textarea', form);
const draft = createStoredValue(CHAT_PATH, 'draft', '');

function saveDraft(): void {
  draft.set(input.value);
  input.setCustomValidity(input.value.trim().length > LIMITS.messageTextLength ? TEXTS.messageTooLong : '');
  input.dir = input.value ? 'auto' : '';
}

/** On a touch screen, focus would open the keyboard over the conversation. */
export function focusComposer(): void {
  if (matchMedia('(pointer: fine)').matches) input.focus();
}

export function setUpComposer(onSend: (text: string) => void): void {
  input.value = draft.get();
  saveDraft();
  input.addEventListener('input', saveDraft);
  input.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
    event.preventDefault();
    form.requestSubmit();
  });
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const text = input.value.trim();
    if (text) onSend(text);
    input.value = '';
    input.focus();
    saveDraft();
  });
}

export function setUpPhotoButton(onSelect: (file: File) => void): void {
  const fileInput = requireElement<HTMLInputElement>('[type=file]', form);
  requireElement('#attach', form).addEventListener('click', () => fileInput.click());
  fileInput.addEventListener('change', () => {
    if (fileInput.files?.[0]) onSelect(fileInput.files[0]);
    fileInput.value = '';
  });
}
