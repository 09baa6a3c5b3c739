import { Platform } from 'react-native';

let titlePrefix = '';

export function addUnreadPrefix(title: string): string {
  return titlePrefix + title;
}

/** Shows the count in the browser's title and on an installed web app's icon, without rendering the navigator. */
export function showUnreadCount(count: number, isLowerBound = false): void {
  if (Platform.OS !== 'web') return;
  const title = document.title.slice(titlePrefix.length);
  titlePrefix = count > 0 ? `(${count}${isLowerBound ? '+' : ''}) ` : '';
  document.title = addUnreadPrefix(title);
  navigator.setAppBadge?.(count).catch(() => null);
}
