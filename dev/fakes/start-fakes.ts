import { getPorts, getStackUrls } from '../ports';
import { type FakeAiService, startFakeAiService } from './ai/ai-service';
import { type FakeGraphApi, postWebhook, startFakeGraphApi } from './graph/graph-api';
import type { GraphState } from './graph/graph-store';
import { createFakePushGateway, type FakePushGateway } from './push-gateway';
import { type FakeSmtpServer, type ReceivedMail, startFakeSmtpServer } from './smtp-server';

export interface Fakes {
  aiService: FakeAiService;
  graphApi: FakeGraphApi;
  smtpServer: FakeSmtpServer;
  pushGateway: FakePushGateway;
  stop(): Promise<void>;
}

export interface FakesOptions {
  graphState?: GraphState;
  onMail?: (mail: ReceivedMail) => void;
}

export async function startFakes(portOffset: number, { graphState, onMail }: FakesOptions = {}): Promise<Fakes> {
  const ports = getPorts(portOffset);
  const webhookUrl = `${getStackUrls(portOffset).functions}/channelWebhook`;
  const servers = await Promise.all([
    startFakeAiService({ port: ports.aiService }),
    startFakeGraphApi({
      port: ports.graphApi,
      state: graphState,
      deliverWebhook: (webhook) => postWebhook(webhookUrl, webhook),
    }),
    startFakeSmtpServer({ port: ports.smtp, onMail }),
  ]);
  const [aiService, graphApi, smtpServer] = servers;
  return {
    aiService,
    graphApi,
    smtpServer,
    pushGateway: createFakePushGateway(),
    stop: async () => void (await Promise.all(servers.map((server) => server.stop()))),
  };
}
