/// <reference lib="webworker" />
import {
  getConversationPath,
  getNotificationTag,
  getProjectLink,
  NOTIFICATION_LISTENER_LOCK,
  type PushPayload,
} from '@tafaddal/domain';
import { addRoute, createHandlerBoundToURL, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const NAVIGATION_TIMEOUT_S = 3;
const PAGE_URL = '/index.html';
/** The paths that the app's icon and a notification open. The host may serve its own pages at others. */
const LAUNCH_PATH_PATTERN = /^\/(conversations\/[^/]+)?$/;
const FILE_PATH_PATTERN = /\.\w+$/;

/** The browser looks for a new deployment's worker after each navigation. */
function isUpdatePending(): boolean {
  return Boolean(self.registration.installing ?? self.registration.waiting);
}

// A new worker does not call skipWaiting: its activation deletes the previous deployment's chunks, which an open page
// may still import. Until it activates, the page comes from the network, and so is the new deployment's.
precache(self.__WB_MANIFEST);
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && LAUNCH_PATH_PATTERN.test(url.pathname) && !isUpdatePending(),
  createHandlerBoundToURL(PAGE_URL),
);
const plugins = [new PrecacheFallbackPlugin({ fallbackURL: PAGE_URL })];
registerRoute(new NavigationRoute(new NetworkOnly({ networkTimeoutSeconds: NAVIGATION_TIMEOUT_S, plugins })));
addRoute();

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

/** Safari ends a subscription whose pushes show nothing, so this shows one even while the app is open. */
async function showNotification(payload: PushPayload): Promise<void> {
  const tag = getNotificationTag(payload);
  // Safari does not replace by tag, and the other browsers replace without a sound.
  for (const previous of await self.registration.getNotifications({ tag })) previous.close();
  await self.registration.showNotification(payload.title, {
    body: payload.body,
    tag,
    data: payload,
    icon: '/icons/icon-192.png',
    badge: '/icons/badge.png',
    silent: payload.priority === 'silent',
    requireInteraction: payload.priority === 'urgent',
  });
}

/**
 * A file's window ignores a message, as does an app that is still starting or signed out. The lock cannot name the
 * listening window, because in Chromium its `clientId` differs from the `Client`'s.
 */
async function findListeningWindow(): Promise<WindowClient | undefined> {
  const { held = [] } = await self.navigator.locks.query();
  if (!held.some(({ name }) => name === NOTIFICATION_LISTENER_LOCK)) return undefined;
  const clients = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return clients.find(({ url }) => !FILE_PATH_PATTERN.test(new URL(url).pathname));
}

/** An open window navigates itself, which keeps its unsaved input. */
async function openNotification(payload: PushPayload): Promise<void> {
  const { projectId, conversationId } = payload;
  const client = await findListeningWindow();
  if (client) {
    client.postMessage(payload);
    await client.focus();
  } else {
    await self.clients.openWindow(
      projectId && conversationId ? getProjectLink(projectId, getConversationPath(conversationId)) : '/',
    );
  }
}

// Pushes arrive together when a phone reconnects. They are shown one at a time, because Chromium's `getNotifications`
// deletes the record of a notification that is still being shown, which then ignores a tap.
let lastPush = Promise.resolve();
self.addEventListener('push', (event) => {
  const payload: PushPayload | undefined = event.data?.json();
  if (!payload) return;
  const show = (): Promise<void> => showNotification(payload);
  event.waitUntil((lastPush = lastPush.then(show, show)));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotification(event.notification.data));
});
