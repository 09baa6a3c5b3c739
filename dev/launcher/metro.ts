import path from 'node:path';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/expo-cli';
import { DEV_DIRECTORY, getLogDirectory } from '../paths';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { type BackgroundProcess, startBackgroundProcess } from './background-process';
import { copyPublicDirectory } from './public-directory';

/** `host` is the address that the app's manifest gives to a device. */
export async function startMetro(
  portOffset: number,
  host: string,
  onOutputLine: (line: string) => void,
): Promise<BackgroundProcess> {
  await copyPublicDirectory();
  const hostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
  return startBackgroundProcess({
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', '--port', String(getPorts(portOffset).app), '--host', hostType],
    cwd: DEV_DIRECTORY,
    // Lazy bundling would make the first visit to a deferred screen wait for a second bundle.
    environment: { ...EXPO_ENVIRONMENT, EXPO_NO_METRO_LAZY: '1', REACT_NATIVE_PACKAGER_HOSTNAME: host },
    logFile: path.join(getLogDirectory(portOffset), 'metro.log'),
    readyPattern: /Waiting on http/,
    onOutputLine,
  });
}

/** Metro bundles on the first request, which would otherwise leave the browser on a blank page for a minute. */
export async function requestWebBundle(appUrl: string): Promise<void> {
  const html = await (await fetch(appUrl, { headers: { accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at appUrl=${appUrl} has no script element`);
  await (await fetch(new URL(bundlePath, appUrl), { headers: { accept: 'multipart/mixed' } })).arrayBuffer();
}
