import type { LaunchOptions } from '@playwright/test';
import { findExecutable } from '../launcher/prerequisites';
import { LOOPBACK_HOST } from '../ports';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// Fails every request to another host before it is sent. Unlike `route`, this covers service workers and the browser's
// own requests, and leaves the HTTP cache on.
const LOOPBACK_ONLY_ARGS = ['--no-proxy-server', `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`];

// Otherwise each new window renders two hidden pages for its address bar, which takes over a second of CPU time.
const NO_OMNIBOX_PAGES_ARG = '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup';

export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) throw new Error(`CHROMIUM_PATH is not set, and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  return {
    executablePath,
    args: ['--disable-gpu', NO_OMNIBOX_PAGES_ARG, '--use-fake-device-for-media-stream', ...LOOPBACK_ONLY_ARGS],
  };
}
