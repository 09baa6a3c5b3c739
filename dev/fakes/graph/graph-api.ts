import express from 'express';
import { type HttpServer, startHttpServer } from '../../http-server';
import { createResponseScript, type ResponseScript } from '../response-script';
import { createAccountRoutes } from './account-routes';
import { createAppTokenRoute } from './app-token-route';
import { createSyncWebhooks } from './business-app-data';
import { sendGraphError } from './graph-error';
import { type GraphState, GraphStore, type MetaAccount, type SentMessage } from './graph-store';
import { createDialogRoutes, finishLoginDialog } from './login-dialog';
import { createLoginRoutes } from './login-routes';
import { createMediaRoutes } from './media-routes';
import { createNumberRoutes, type SyncType } from './number-routes';
import { applyFault, applyRefusal, type ScriptedGraphResponse } from './scripted-response';
import { createSendRoutes } from './send-routes';
import type { SignedWebhook } from './webhook-payloads';
import { createWebhookSender, type WebhookSender } from './webhook-sender';

interface GraphRequest {
  method: string;
  /** Without the version prefix. */
  path: string;
  body: unknown;
}

interface GraphBehavior {
  deliverWebhook(webhook: SignedWebhook): Promise<unknown>;
  automaticEchoes: boolean;
  /** Whether each accepted send is followed by its `sent` and `delivered` receipts. */
  automaticReceipts: boolean;
}

interface FakeGraphApiOptions extends Partial<GraphBehavior> {
  port?: number;
  /** The clock for webhook timestamps and the 24-hour window. */
  getNow?: () => Date;
  /** What `getState` returned in an earlier run. */
  state?: GraphState;
}

/** The inherited `ResponseScript` applies to message sends. */
export interface FakeGraphApi
  extends
    HttpServer,
    WebhookSender,
    ResponseScript<SentMessage, ScriptedGraphResponse>,
    Pick<
      GraphStore,
      | 'getState'
      | 'customerMessages'
      | 'getAccount'
      | 'getAccountState'
      | 'customers'
      | 'media'
      | 'markedReadIds'
      | 'createAccount'
      | 'createCustomer'
      | 'addMedia'
      | 'setTemplateStatus'
    > {
  /** The messages that reached a customer. */
  sentMessages: SentMessage[];
  requests: GraphRequest[];
  /** Applies to a request to any endpoint, such as `{ containing: '/subscribed_apps' }`. */
  requestScript: ResponseScript<GraphRequest, ScriptedGraphResponse>;
  /** Mutable. `reset` restores the initial values. */
  behavior: GraphBehavior;
  getMediaUrl(mediaId: string): string;
  /** `createAccount` with the same `externalId` issues a valid token again. */
  expireTokens(account: MetaAccount): void;
  /** Shares `accounts` in the login dialog, or cancels it with null. Returns the URL to which the dialog redirects. */
  finishLoginDialog(dialogUrl: string, accounts: MetaAccount[] | null, userId?: string): string;
  /** Resolves when the echoes, receipts and history that earlier requests caused have been delivered. */
  waitForWebhooks(): Promise<void>;
  /** Clears recordings and scripts. Accounts and customers remain. */
  reset(): void;
}

export async function postWebhook(webhookUrl: string, { body, signature }: SignedWebhook): Promise<void> {
  const headers = { 'content-type': 'application/json', 'x-hub-signature-256': signature };
  const response = await fetch(webhookUrl, { method: 'POST', headers, body });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`POST ${webhookUrl} returned status=${response.status}: ${responseText}`);
}

/** Starts a stand-in for Meta. `getFakeMetaSettings` points a deployment at its `url`. */
export async function startFakeGraphApi(options: FakeGraphApiOptions = {}): Promise<FakeGraphApi> {
  const { port, state, getNow = () => new Date(), ...overrides } = options;
  const defaults: GraphBehavior = { deliverWebhook: async () => {}, automaticEchoes: true, automaticReceipts: true };
  const behavior = { ...defaults, ...overrides };
  const store = new GraphStore(() => getNow().getTime(), state);
  const requests: GraphRequest[] = [];
  const pendingDeliveries = new Set<Promise<void>>();
  const sendResponses = createResponseScript<SentMessage, ScriptedGraphResponse>();
  const requestResponses = createResponseScript<GraphRequest, ScriptedGraphResponse>();

  const app = express();
  const server = await startHttpServer(app, port);
  const getMediaUrl = (mediaId: string): string => `${server.url}/files/${mediaId}`;
  const sender = createWebhookSender(store, getMediaUrl, (webhook) => behavior.deliverWebhook(webhook));

  async function sendOutcomeWebhooks(message: SentMessage, failedStatusCode?: number): Promise<void> {
    if (failedStatusCode) return sender.sendReceipt(message, 'failed', failedStatusCode);
    if (behavior.automaticEchoes) await sender.sendEcho(message);
    if (!behavior.automaticReceipts) return;
    await sender.sendReceipt(message, 'sent');
    await sender.sendReceipt(message, 'delivered');
  }

  async function sendSyncWebhooks(account: MetaAccount, syncType: SyncType): Promise<void> {
    for (const webhook of createSyncWebhooks(store, account, syncType)) await behavior.deliverWebhook(webhook);
  }

  function trackDelivery(subject: string, webhooksSent: Promise<void>): Promise<void> {
    const delivery = webhooksSent
      .catch((error) => console.warn(`Fake Graph API: webhook for ${subject} failed: ${error}`))
      .finally(() => pendingDeliveries.delete(delivery));
    pendingDeliveries.add(delivery);
    return delivery;
  }

  const reportOutcome = (message: SentMessage, failedStatusCode?: number): Promise<void> =>
    trackDelivery(`messageId=${message.id}`, sendOutcomeWebhooks(message, failedStatusCode));
  const startSync = (account: MetaAccount, syncType: SyncType): Promise<void> =>
    trackDelivery(`syncType=${syncType}`, sendSyncWebhooks(account, syncType));

  app.use(express.json(), async (request, response, next) => {
    request.url = request.url.replace(/^\/v\d+\.\d+/, '');
    const graphRequest = { method: request.method, path: request.path, body: request.body };
    requests.push(graphRequest);
    const scripted = (await requestResponses.takeResponse(graphRequest)) ?? {};
    if (!applyRefusal(scripted, response) && !applyFault(scripted, response)) next();
  });
  app.use(createAppTokenRoute());
  app.use(createSendRoutes({ store, takeResponse: sendResponses.takeResponse, reportOutcome }));
  app.use(createDialogRoutes(store), createLoginRoutes(store), createNumberRoutes(store, startSync));
  app.use(createMediaRoutes(store, getMediaUrl), createAccountRoutes(store), sendGraphError);

  return {
    ...server,
    ...sender,
    ...sendResponses.script,
    requestScript: requestResponses.script,
    requests,
    behavior,
    customers: store.customers,
    customerMessages: store.customerMessages,
    media: store.media,
    markedReadIds: store.markedReadIds,
    sentMessages: store.sentMessages,
    getState: store.getState.bind(store),
    createAccount: store.createAccount.bind(store),
    getAccount: store.getAccount.bind(store),
    getAccountState: store.getAccountState.bind(store),
    finishLoginDialog: (dialogUrl, accounts, userId) =>
      finishLoginDialog(store, Object.fromEntries(new URL(dialogUrl).searchParams), accounts, userId),
    createCustomer: store.createCustomer.bind(store),
    addMedia: store.addMedia.bind(store),
    setTemplateStatus: store.setTemplateStatus.bind(store),
    getMediaUrl,
    expireTokens: ({ externalId }) => store.expireTokens(externalId),
    async waitForWebhooks() {
      while (pendingDeliveries.size > 0) await Promise.all(pendingDeliveries);
    },
    reset() {
      requests.length = 0;
      store.sentMessages.length = 0;
      store.markedReadIds.length = 0;
      sendResponses.script.clearResponses();
      requestResponses.script.clearResponses();
      Object.assign(behavior, defaults, overrides);
    },
  };
}
