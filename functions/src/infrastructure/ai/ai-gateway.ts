import {
  assertProjectConsent,
  assertStaffAssistantConsent,
  CHANNEL_CAPABILITIES,
  createAssistantAuthorization,
  getInactiveAssistantReason,
  hasValidConsent,
  isAssistantActive,
  OperationError,
  type AiDisclosure,
  type AiRequest,
  type AssistantAuthorization,
  type Project,
} from '@tafaddal/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Clock } from '../clock';
import { readDocument } from '../firestore/read';
import type { DocumentRef } from '../firestore/references';
import { authorizeMember, type ProjectAuthorization } from '../operations/authorize';
import type { ProjectTransaction } from '../operations/context';
import type { Settings } from '../settings';
import type { AiClient } from './ai-client';
import { redactPrompt, type AiPrompt } from './ai-prompt';
import {
  countTurnRequest,
  readPendingTurn,
  type CustomerTurn,
  type PendingTurn,
  type ReplyDraft,
  type ReplyRequest,
  type ReplyStep,
} from './customer-turn';
import { restorePersonalData, type Placeholders } from './redaction/personal-data';
import { recordRequest } from './request-log';

interface AiGatewayDependencies {
  db: Firestore;
  clock: Clock;
  settings: Settings;
  aiDisclosure: AiDisclosure;
  client: AiClient;
  /** In milliseconds since the epoch. */
  deadlineTime?: number;
}

interface Requester {
  projectId: string;
  userId: string;
}

export interface CustomerReply<Plan> {
  draft: ReplyDraft<Plan>;
  authorization: AssistantAuthorization;
  /** The `inboundSequence` of the last message that `draft` answers. */
  lastSequence: number;
  /** The completed request that produced `draft`. */
  request?: { id: string; messageIds: string[] };
}

interface TurnSteps<Output, Plan, Result> {
  /** Runs inside the authorizing transaction, possibly more than once. */
  planReply(pendingTurn: PendingTurn): Promise<ReplyStep<Output, Plan>>;
  /** Runs after a request, outside any transaction. */
  prepareDraft(draft: ReplyDraft<Plan>): Promise<void>;
  /** May store `reply` only if its `authorization` holds in `turnRead`, a read of the same `transaction`. */
  storeReply(
    transaction: Transaction,
    turnRead: Promise<PendingTurn | null>,
    reply: CustomerReply<Plan>,
  ): Promise<Result>;
}

/** How a request ended, not yet written to its log entry. */
type RequestResult = Pick<AiRequest, 'outcome' | 'failureCause' | 'durationMs'>;

type LogRef = DocumentRef<AiRequest>;
type AiResponse<Output> = { output: Output; placeholders: Placeholders } | null;

const MEMBER_POLICIES = {
  preview: {
    access: 'settings',
    assertConsent: ({ project }, disclosureId) => assertProjectConsent(project, disclosureId),
  },
  staff_assistant: { access: 'member', assertConsent: assertStaffAssistantConsent },
} as const satisfies Record<string, { access: string; assertConsent(subject: ProjectAuthorization, id: string): void }>;

function createDraft<Output, Plan>(
  request: ReplyRequest<Output, Plan>,
  response: AiResponse<Output>,
): ReplyDraft<Plan> {
  if (!response) return { type: 'handover', reason: 'ai_unavailable' };
  return { type: 'plan', plan: request.parseOutput(response.output) };
}

/**
 * The only path to the AI service. Each entry point reads consent from Firestore in the transaction that logs and
 * counts the request, and redacts the message before it is sent.
 */
export class AiGateway {
  readonly #dependencies: AiGatewayDependencies;

  constructor(dependencies: AiGatewayDependencies) {
    this.#dependencies = dependencies;
  }

  /** Returns a gateway whose requests, however many, all time out within `durationMs` from now. */
  limitDuration(durationMs: number): AiGateway {
    const { clock } = this.#dependencies;
    return new AiGateway({ ...this.#dependencies, deadlineTime: clock.now().getTime() + durationMs });
  }

  /** Returns null if `turn` is not pending. A draft that needs no request is stored by the authorizing transaction. */
  async answerCustomerTurn<Output, Plan, Result>(
    turn: CustomerTurn,
    { planReply, prepareDraft, storeReply }: TurnSteps<Output, Plan, Result>,
  ): Promise<Result | null> {
    const { db, clock, aiDisclosure } = this.#dependencies;
    const decision = await db.runTransaction(async (transaction) => {
      const turnRead = readPendingTurn(turn, transaction, clock.now());
      const pendingTurn = await turnRead;
      if (!pendingTurn) return { result: null };
      const { project, channel, conversation } = pendingTurn;
      const scope = {
        authorization: createAssistantAuthorization(project, conversation),
        lastSequence: conversation.inboundSequence,
      };
      const storeDraft = async (draft: ReplyDraft<Plan>): Promise<{ result: Result }> => ({
        result: await storeReply(transaction, turnRead, { ...scope, draft }),
      });
      const plan: ReplyStep<Output, Plan> = isAssistantActive(project, channel, aiDisclosure.disclosureId)
        ? await planReply(pendingTurn)
        : { type: 'handover', reason: getInactiveAssistantReason(project, aiDisclosure.disclosureId) };
      if (plan.type !== 'request') return storeDraft(plan);
      const context = { transaction, project, now: clock.now() };
      const logRef = await recordRequest(
        this.#dependencies,
        context,
        {
          purpose: 'customer_reply',
          channelId: channel.id,
          conversationId: conversation.id,
          messageIds: plan.messageIds,
        },
        CHANNEL_CAPABILITIES[channel.kind].isAnonymous ? ['webchat'] : [],
      );
      if (!logRef) return storeDraft({ type: 'handover', reason: 'ai_daily_limit' });
      countTurnRequest(context, turn, pendingTurn);
      return { scope, plan, logRef };
    });
    if ('result' in decision) return decision.result ?? null;

    const { scope, plan, logRef } = decision;
    const { response, requestResult } = await this.#requestCompletion(plan.prompt);
    const draft = createDraft(plan, response);
    const request = response ? { id: logRef.id, messageIds: plan.messageIds } : undefined;
    await prepareDraft(draft);
    return db.runTransaction(async (transaction) => {
      const turnRead = readPendingTurn({ ...turn, messageId: undefined }, transaction, clock.now());
      const result = await storeReply(transaction, turnRead, { ...scope, draft, request });
      transaction.update(logRef, requestResult);
      return result;
    });
  }

  /** Throws unless the requester holds `settings` and the project has consent, both before and after the request. */
  async draftPreviewReply<Output, Plan>(
    requester: Requester,
    plan: ReplyStep<Output, Plan>,
  ): Promise<ReplyDraft<Plan>> {
    const logRef = plan.type === 'request' ? await this.#recordMemberRequest('preview', requester) : null;
    const draft = await this.#executePlan(plan, logRef);
    await this.#authorizeAnswer('preview', requester, draft.type === 'plan' ? logRef : null);
    return draft;
  }

  /**
   * Throws unless the requester is a member and both consents are valid, both before and after the request. Returns
   * the intent with its placeholders resolved, and the requester's permissions as they are after the response.
   */
  async requestStaffIntent<Intent>(
    requester: Requester,
    prompt: AiPrompt<Intent>,
  ): Promise<ProjectAuthorization & { intent: Intent }> {
    const logRef = await this.#recordMemberRequest('staff_assistant', requester);
    if (!logRef) {
      throw new OperationError('ai_daily_limit_reached', `projectId=${requester.projectId} reached aiRequestsPerDay`);
    }
    const response = await this.#sendRequest(logRef, prompt);
    const authorization = await this.#authorizeAnswer('staff_assistant', requester, response && logRef);
    if (!response) throw new OperationError('assistant_unavailable', `aiRequestId=${logRef.id} did not complete`);
    const intent = JSON.parse(JSON.stringify(response.output), (_key, value: unknown) =>
      typeof value === 'string' ? restorePersonalData(value, response.placeholders) : value,
    ) as Intent;
    return { ...authorization, intent };
  }

  /**
   * Does nothing without the project's consent. `storeOutput` runs only if the request completes and the same approval
   * still holds, in the transaction that checks it.
   */
  async translateSource<Output>(
    projectRef: DocumentRef<Project>,
    prompt: AiPrompt<Output>,
    storeOutput: (context: ProjectTransaction, output: Output) => Promise<void>,
  ): Promise<void> {
    const request = await this.#runWithConsent(projectRef, async (context) => ({
      consentTime: context.project.aiConsentAt?.getTime(),
      logRef: await recordRequest(this.#dependencies, context, { purpose: 'translation' }, []),
    }));
    const response = request?.logRef && (await this.#sendRequest(request.logRef, prompt));
    if (!response) return;
    const isAccepted = await this.#runWithConsent(projectRef, async (context) => {
      if (context.project.aiConsentAt?.getTime() !== request.consentTime) return false;
      await storeOutput(context, response.output);
      return true;
    });
    if (!isAccepted) await request.logRef?.update({ delivery: 'discarded' });
  }

  #runWithConsent<Result>(
    projectRef: DocumentRef<Project>,
    update: (context: ProjectTransaction) => Promise<Result>,
  ): Promise<Result | null> {
    const { db, clock, aiDisclosure } = this.#dependencies;
    return db.runTransaction(async (transaction) => {
      const project = await readDocument(projectRef, transaction);
      const isAuthorized = project && hasValidConsent(project, aiDisclosure.disclosureId);
      return isAuthorized ? update({ transaction, project, now: clock.now() }) : null;
    });
  }

  async #authorizeRequester(
    purpose: keyof typeof MEMBER_POLICIES,
    requester: Requester,
    transaction?: Transaction,
  ): Promise<ProjectAuthorization> {
    const { db, aiDisclosure } = this.#dependencies;
    const { access, assertConsent } = MEMBER_POLICIES[purpose];
    const authorization = await authorizeMember(db, { ...requester, access }, transaction);
    assertConsent(authorization, aiDisclosure.disclosureId);
    return authorization;
  }

  /** The check after a request. `logRef` is null if the request gave no answer. */
  async #authorizeAnswer(
    purpose: keyof typeof MEMBER_POLICIES,
    requester: Requester,
    logRef: LogRef | null,
  ): Promise<ProjectAuthorization> {
    const authorization = await this.#authorizeRequester(purpose, requester).catch(async (error: unknown) => {
      await logRef?.update({ delivery: 'discarded' });
      throw error;
    });
    await logRef?.update({ delivery: 'delivered' });
    return authorization;
  }

  #recordMemberRequest(purpose: keyof typeof MEMBER_POLICIES, requester: Requester): Promise<LogRef | null> {
    const { db, clock } = this.#dependencies;
    return db.runTransaction(async (transaction) => {
      const { project, caller } = await this.#authorizeRequester(purpose, requester, transaction);
      const context = { transaction, project, now: clock.now() };
      const subject = { purpose, userId: caller.userId };
      return recordRequest(this.#dependencies, context, subject, purpose === 'preview' ? [] : ['staff']);
    });
  }

  async #executePlan<Output, Plan>(plan: ReplyStep<Output, Plan>, logRef: LogRef | null): Promise<ReplyDraft<Plan>> {
    if (plan.type !== 'request') return plan;
    if (!logRef) return { type: 'handover', reason: 'ai_daily_limit' };
    return createDraft(plan, await this.#sendRequest(logRef, plan.prompt));
  }

  /** Returns null if the request did not complete; the log entry says why. */
  async #sendRequest<Output>(logRef: LogRef, prompt: AiPrompt<Output>): Promise<AiResponse<Output>> {
    const { response, requestResult } = await this.#requestCompletion(prompt);
    await logRef.update(requestResult);
    return response;
  }

  async #requestCompletion<Output>(
    prompt: AiPrompt<Output>,
  ): Promise<{ response: AiResponse<Output>; requestResult: RequestResult }> {
    const { client, clock, deadlineTime = Infinity } = this.#dependencies;
    const { request, placeholders } = redactPrompt(prompt);
    const startTime = clock.now().getTime();
    const completion = await client.requestCompletion(request, Math.max(deadlineTime - startTime, 0));
    const durationMs = clock.now().getTime() - startTime;
    if (completion.outcome !== 'completed') return { response: null, requestResult: { ...completion, durationMs } };
    return {
      response: { output: completion.output, placeholders },
      requestResult: { outcome: 'completed', durationMs },
    };
  }
}
