import { META_LOGIN_NATIVE_URL } from '@tafaddal/domain';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Resolves with a ticket or a `MetaLoginFailure`, or with null if the browser was closed. */
export async function openMetaDialog(dialogUrl: string): Promise<string | null> {
  const result = await openAuthSessionAsync(dialogUrl, META_LOGIN_NATIVE_URL);
  return result.type === 'success' ? result.url.slice(META_LOGIN_NATIVE_URL.length + 1).replace(/\?.*/, '') : null;
}
