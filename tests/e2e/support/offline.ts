import type { Page } from '@playwright/test';

/** A phone has the app installed, so only the files at `appOrigin` stay reachable during the restart. */
export async function restartOffline(page: Page, appOrigin: string, startUrl: string) {
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.route(
    (url) => url.origin !== appOrigin,
    (route) => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(startUrl);
}

/** Sheets and menus are in this preloaded chunk, and the tests' contexts have no service worker to serve it offline. */
export async function waitForDeferredChunk(page: Page) {
  await page.waitForFunction(() => performance.getEntries().some(({ name }) => name.includes('deferred-components')));
}
