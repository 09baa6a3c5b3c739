import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getLogDirectory, ROOT_DIRECTORY } from '../paths';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../ports';
import { type BackgroundProcess, startBackgroundProcess } from './background-process';
import { assertEmulatorsInstalled, assertPortsAvailable } from './prerequisites';

interface EmulatorOptions {
  portOffset: number;
  only: ('auth' | 'firestore' | 'functions')[];
  /** Directory of a functions build. Required when `only` includes `functions`. */
  functionsSource?: string;
  /** Variables that the function workers inherit. */
  environment?: Record<string, string>;
  /** Bind address of the Auth, Firestore and Functions emulators. */
  host?: string;
  /** The number of function invocations that may run at once. Each needs its own 135 MB worker. */
  invocationLimit?: number;
  /** An existing directory from which the emulators load their data, and to which they save it when they stop. */
  dataDirectory?: string;
  onOutputLine?: (line: string) => void;
}

const EMULATOR_ENVIRONMENT = {
  // In seconds. Loading the functions exceeds the default of 10 on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  JAVA_TOOL_OPTIONS: '-Xmx1536m -XX:+UseSerialGC',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** The environment variables that connect firebase-admin to the emulators at `portOffset`. */
export function getAdminEnvironment(portOffset: number): Record<string, string> {
  const ports = getPorts(portOffset);
  return {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

function createFirebaseConfig({ portOffset, functionsSource, host = LOOPBACK_HOST }: EmulatorOptions): object {
  const ports = getPorts(portOffset);
  return {
    firestore: { rules: 'firestore.rules' },
    functions: functionsSource && {
      source: path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, functionsSource)),
    },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Test files isolate their data by project id.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<BackgroundProcess> {
  const { portOffset, only, dataDirectory, invocationLimit = 6 } = options;
  const ports = getPorts(portOffset);
  assertEmulatorsInstalled();
  await assertPortsAvailable(Object.fromEntries([...only, 'hub' as const].map((name) => [name, ports[name]])));

  // A config file cannot refer to a path above its own directory, so it is written to the root.
  const configFile = path.join(ROOT_DIRECTORY, `firebase.${portOffset}.generated.json`);
  await writeFile(configFile, JSON.stringify(createFirebaseConfig(options), null, 2));
  // The CLI writes one hub locator per project id to the temporary directory, so suites cannot share one.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tafaddal-'));
  const removeGeneratedFiles = async (): Promise<void> => {
    await Promise.all([configFile, temporaryDirectory].map((file) => rm(file, { recursive: true, force: true })));
  };

  const dataArgs = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  try {
    const emulators = await startBackgroundProcess({
      command: 'firebase',
      args: [
        'emulators:start',
        '--only',
        only.join(','),
        '--project',
        DEV_PROJECT_ID,
        '--config',
        configFile,
        ...dataArgs,
      ],
      // The CLI abandons its export on a second signal.
      isDetached: dataDirectory !== undefined,
      // The CLI writes its debug logs to the working directory.
      cwd: getLogDirectory(portOffset),
      environment: {
        ...EMULATOR_ENVIRONMENT,
        ...options.environment,
        FUNCTIONS_EMULATOR_PARALLEL: String(invocationLimit),
        TMPDIR: temporaryDirectory,
      },
      logFile: path.join(getLogDirectory(portOffset), 'emulators.log'),
      readyPattern: /All emulators ready/,
      failurePattern: /Failed to load function definition/,
      onOutputLine: options.onOutputLine,
    });
    return { exited: emulators.exited, stop: () => emulators.stop().then(removeGeneratedFiles) };
  } catch (error) {
    await removeGeneratedFiles();
    throw error;
  }
}
