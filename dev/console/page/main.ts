import { getPorts, getStackUrls } from '../../ports';
import { initializeAccounts } from './accounts-panel';
import { initializeChat } from './chat-panel';
import { initializeDirectory, refreshDirectory } from './directory-panel';
import { getElement } from './dom';
import { refreshNotifications } from './notifications-panel';

const POLL_INTERVAL_MS = 500;

async function pollStack(): Promise<void> {
  if (!document.hidden) {
    const results = await Promise.allSettled([refreshDirectory(), refreshNotifications()]);
    getElement('#offline').hidden = results.every(({ status }) => status === 'fulfilled');
  }
  setTimeout(pollStack, POLL_INTERVAL_MS);
}

const portOffset = Number(location.port) - getPorts(0).console;
getElement<HTMLAnchorElement>('#app-link').href = getStackUrls(portOffset, location.hostname).app;
initializeDirectory();
initializeChat();
initializeAccounts();
void pollStack();
