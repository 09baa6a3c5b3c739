import type { Settings } from '@tafaddal/functions/src/infrastructure/settings';
import { ConsoleActions } from '../console/console-actions';
import { createConsoleApp } from '../console/console-app';
import { type Fakes, type FakesOptions, startFakes } from '../fakes/start-fakes';
import { startHttpServer } from '../http-server';
import { getPorts } from '../ports';
import { createDevSettings } from '../settings';
import { createStackClient, type StackClient } from '../stack-client';
import { startEmulators } from './emulators';
import { assertPortsAvailable } from './prerequisites';
import { ServiceGroup } from './service-group';

interface StackOptions extends FakesOptions {
  portOffset: number;
  /** The output directory of a functions build. */
  functionsSource: string;
  /** Read only by the dev entry of the functions. */
  settings?: Settings;
  /** Bind address of the emulators and the dev console. */
  host?: string;
  /** The number of function invocations that may run at once. */
  invocationLimit?: number;
  dataDirectory?: string;
  onOutputLine?: (line: string) => void;
}

export interface Stack extends StackClient {
  fakes: Fakes;
  /** Resolves when the emulators exit. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

/** Starts the backend: the fakes, the dev console, and the Auth, Firestore and Functions emulators. */
export async function startStack({ graphState, onMail, settings, ...emulatorOptions }: StackOptions): Promise<Stack> {
  const { portOffset, host } = emulatorOptions;
  const { app: _appPort, ...ports } = getPorts(portOffset);
  await assertPortsAvailable(ports);

  const services = new ServiceGroup();
  const client = createStackClient(portOffset);
  const environment = {
    DEV_SETTINGS: JSON.stringify(settings ?? createDevSettings(portOffset)),
    DEV_CONSOLE_URL: client.urls.console,
  };
  const fakes = await services.add(startFakes(portOffset, { graphState, onMail }));
  await services.add(startHttpServer(createConsoleApp(new ConsoleActions(fakes, client)), ports.console, host));
  const { exited } = await services.add(
    startEmulators({ ...emulatorOptions, only: ['auth', 'firestore', 'functions'], environment }),
  );
  return { ...client, fakes, exited, stop: () => services.stop() };
}

/** Starts the workers of the functions that sign-in and the first message need; each takes seconds to load. */
export async function warmUpFunctions({ urls }: StackClient): Promise<void> {
  const names = ['requestCode', 'verifyCode', 'api', 'channelWebhook', 'sendMessage'];
  await Promise.all(names.map((name) => fetch(`${urls.functions}/${name}`, { method: 'OPTIONS' })));
}
