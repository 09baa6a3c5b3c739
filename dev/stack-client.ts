import { getCallablePath, type OperationInput, type OperationName, type OperationOutput } from '@tafaddal/domain';
import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { type ConsoleClient, createConsoleClient } from './console/console-client';
import { getAdminEnvironment } from './launcher/emulators';
import { DEV_API_KEY, DEV_PROJECT_ID, getStackUrls } from './ports';

export interface SessionTokens {
  idToken: string;
  refreshToken: string;
}

export interface StackClient {
  urls: ReturnType<typeof getStackUrls>;
  db: Firestore;
  auth: Auth;
  /** Reads and controls the fakes. */
  callConsole: ConsoleClient;
  /** Rejects with an error whose `reason` is the operation's `details.reason`. */
  callOperation<Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
    idToken?: string,
  ): Promise<OperationOutput<Name>>;
  signInWithCustomToken(token: string): Promise<SessionTokens>;
  /** Without `name`, runs every scheduled job. */
  runScheduledJobs(name?: string): Promise<void>;
}

async function postJson<Body>(url: string, body: object, idToken?: string): Promise<Body> {
  const headers = { 'content-type': 'application/json', ...(idToken && { authorization: `Bearer ${idToken}` }) };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  const text = await response.text();
  const json = response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
  if (response.ok) return json;
  const error = new Error(`POST ${url} returned status=${response.status}: ${text}`);
  throw Object.assign(error, { reason: json?.error?.details?.reason });
}

export function signInWithCustomToken(token: string): Promise<SessionTokens> {
  const authUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  return postJson(`${authUrl}/accounts:signInWithCustomToken?key=${DEV_API_KEY}`, { token, returnSecureToken: true });
}

/** Connects to a running stack. firebase-admin reads its hosts from the environment, so a process has one stack. */
export function createStackClient(portOffset: number): StackClient {
  Object.assign(process.env, getAdminEnvironment(portOffset));
  const app = getApps()[0] ?? initializeApp({ projectId: DEV_PROJECT_ID });
  const urls = getStackUrls(portOffset);
  return {
    urls,
    db: getFirestore(app),
    auth: getAuth(app),
    callConsole: createConsoleClient(urls.console),
    async callOperation(name, input, idToken) {
      const url = `${urls.functions}/${getCallablePath(name)}`;
      return (await postJson<{ result: OperationOutput<typeof name> }>(url, { data: input }, idToken)).result;
    },
    signInWithCustomToken,
    runScheduledJobs: (name = '') => postJson(`${urls.functions}/runScheduledJobs?name=${name}`, {}),
  };
}
