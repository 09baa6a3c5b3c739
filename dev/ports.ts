import { FUNCTIONS_REGION } from '@tafaddal/domain';

export const DEV_PROJECT_ID = 'demo-tafaddal';
export const DEV_API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  app: 8100,
  console: 8101,
  auth: 8102,
  firestore: 8103,
  functions: 8104,
  smtp: 8105,
  hub: 8106,
  logging: 8107,
  firestoreWebsocket: 8108,
  eventarc: 8109,
  tasks: 8110,
  aiService: 8111,
  graphApi: 8112,
};

export type Ports = typeof BASE_PORTS;

export function getPorts(portOffset: number): Ports {
  return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset])) as Ports;
}

export function getStackUrls(
  portOffset: number,
  host = LOOPBACK_HOST,
): Record<'app' | 'console' | 'functions', string> {
  const ports = getPorts(portOffset);
  return {
    app: `http://${host}:${ports.app}`,
    console: `http://${host}:${ports.console}`,
    functions: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}
