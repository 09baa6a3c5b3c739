import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showErrorToast } from './toast.store';

export function openLink(url: string): void {
  // On the web expo-linking replaces the current page, which would close the inbox.
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else openURL(url).catch(showErrorToast);
}
