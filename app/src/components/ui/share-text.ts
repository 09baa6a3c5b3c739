import { Platform, Share } from 'react-native';
import { copyText } from './copy-text';
import { showErrorToast } from './toast.store';

/** Opens the share sheet. Many desktop browsers have none, and copy `text` instead. */
export async function shareText(text: string): Promise<void> {
  if (Platform.OS === 'web' && !('share' in navigator)) return copyText(text);
  await Share.share({ message: text }).catch((error: Error) => error.name !== 'AbortError' && showErrorToast(error));
}
