import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/infrastructure/i18n/i18n';
import { showToast } from './toast.store';

/** Copies `text` to the clipboard and reports the result in a toast. */
export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? { message: i18n.t('fields.copied') } : { message: i18n.t('fields.copyFailed'), tone: 'danger' });
}
