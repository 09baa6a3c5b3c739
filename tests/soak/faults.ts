import { answerCustomer } from '@tafaddal/dev/fakes/ai/answer-customer';
import { takeRpcRecords } from '@tafaddal/dev/harness/rpc-log';
import { setTimeout as sleep } from 'node:timers/promises';
import { type SoakProject, toEpochMs } from './soak-project';
import { retryRequest, type SoakRun, TAG_PATTERN } from './soak-run';

const WITHDRAWAL_DURATION_MS = 15_000;

const AI_FAULTS = [
  { name: 'AI timeout', probability: 0.005, response: { fault: 'hang' } },
  { name: 'AI error', probability: 0.01, response: { status: 503 } },
  { name: 'AI malformed response', probability: 0.005, response: { fault: 'truncated' } },
  { name: 'AI slow response', probability: 0.02, response: { delayMs: 1000 } },
];

const GRAPH_FAULTS = [
  { name: 'Graph API rate limit', probability: 0.01, response: { error: { code: 130429 } } },
  { name: 'Graph API refusal', probability: 0.01, response: { error: { code: 131026 } } },
  { name: 'Graph API gateway error', probability: 0.005, response: { status: 502 } },
  { name: 'Graph API response lost after delivery', probability: 0.01, response: { fault: 'drop' } },
  { name: 'Graph API receipts before the response', probability: 0.01, response: { webhooksFirst: true } },
  { name: 'Graph API send with a worker kill', probability: 0.008, killsWorker: true },
];

const WHATSAPP_FAULTS = [
  ...GRAPH_FAULTS,
  { name: 'Graph API failure receipt', probability: 0.02, response: { failedStatusCode: 131026 } },
];

const WEBHOOK_FAULTS = [
  { name: 'Webhook repeated concurrently', probability: 0.02, delaysMs: [0, 0] },
  { name: 'Webhook repeated later', probability: 0.03, delaysMs: [0, 1500] },
  { name: 'Webhook delayed', probability: 0.03, delaysMs: [1500] },
];

export function injectServiceFaults(run: SoakRun, projectsByTag: Map<string, SoakProject>) {
  const { aiService, graphApi, pickEvent, countEvent } = run;
  aiService.setResponder(({ messages: [systemMessage, userMessage] }) => {
    const tags = userMessage.content.match(TAG_PATTERN);
    projectsByTag.get(tags[0]).aiRequests.push({ tags, time: Date.now() });
    const content = answerCustomer([
      systemMessage,
      { ...userMessage, content: userMessage.content.replace(TAG_PATTERN, '') },
    ]);
    return { content, ...pickEvent(`ai/${countEvent('AI request')}`, AI_FAULTS)?.response };
  });

  graphApi.setResponder(({ kind }) => {
    const fault = pickEvent(
      `send/${countEvent('Graph API send')}`,
      kind === 'whatsapp' ? WHATSAPP_FAULTS : GRAPH_FAULTS,
    );
    if (fault?.killsWorker) killActiveWorker(run);
    return fault?.response;
  });

  const { deliverWebhook } = graphApi.behavior;
  graphApi.behavior.deliverWebhook = (webhook) => {
    const delaysMs = pickEvent(`webhook/${countEvent('Webhook')}`, WEBHOOK_FAULTS)?.delaysMs ?? [0];
    return Promise.all(
      delaysMs.map((delayMs) => sleep(delayMs).then(() => retryRequest(() => deliverWebhook(webhook)))),
    );
  };
}

/** Kills the worker of this run's emulator that made the latest Firestore request, which is likely to be mid-request. */
export function killActiveWorker({ countEvent }: SoakRun) {
  const latestRpc = takeRpcRecords().at(-1);
  // The process id in an older record may have been reused.
  if (!latestRpc || Date.now() - latestRpc.endTime > 1000) return;
  try {
    process.kill(latestRpc.processId, 'SIGKILL');
    countEvent('Worker killed');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

export async function withdrawConsentTemporarily(
  { countEvent }: SoakRun,
  { owner, ref, channels, withdrawals }: SoakProject,
) {
  await retryRequest(() => owner.call('withdrawAiConsent'));
  countEvent('Consent withdrawal');
  const startTime = toEpochMs((await ref.get()).updateTime);
  await sleep(WITHDRAWAL_DURATION_MS);
  withdrawals.push({ startTime, endTime: Date.now() });
  await retryRequest(async () => owner.call('grantAiConsent', await owner.call('getAiDisclosure')));
  for (const { channelId } of channels) {
    await retryRequest(() => owner.call('setChannelAssistant', { channelId, enabled: true }));
  }
}

/** The employee stays in `employees`, and so keeps attempting to write. */
export async function removeEmployee(
  { countEvent }: SoakRun,
  { owner, ref, employees, removalTimesByUserId }: SoakProject,
) {
  const { userId } = employees[removalTimesByUserId.size];
  await retryRequest(() => owner.call('removeMember', { memberId: userId })).catch((error) => {
    // The worker of an earlier attempt was killed after its commit.
    if (error.reason !== 'not_found') throw error;
  });
  countEvent('Member removal');
  removalTimesByUserId.set(userId, toEpochMs((await ref.collection('staff').doc(userId).get()).updateTime));
}
