import { onlineManager } from '@tanstack/react-query';

/**
 * React Query follows the browser's `online`, `offline` and `visibilitychange` events itself, but assumes that the
 * page starts online. NetInfo is not used here, because in Chromium it ignores those events.
 */
export function observeDeviceState(): void {
  onlineManager.setOnline(navigator.onLine);
}
