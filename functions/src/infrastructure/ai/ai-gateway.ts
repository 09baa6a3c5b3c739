import {
  assertProjectConsent,
  assertStaffAssistantConsent,
  CHANNEL_CAPABILITIES,
  createAssistantAuthorization,
  getInactiveAssistantReason,
  isAssistantActive,
  OperationError,
  type AiDisclosure,
  type AiRequest,
  type AssistantAuthorization,
} from '@tafaddal/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Clock } from '../clock';
import type { DocumentRef } from '../firestore/references';
import { authorizeMember, type ProjectAuthorization } from '../operations/authorize';
import type { Settings } from '../settings';
import type { AiClient } from './ai-client';
import { redactPrompt, type AiPrompt } from './ai-prompt';
import { readPendingTurn, type CustomerTurn, type PendingTurn, type ReplyDraft, type ReplyPlan } from './customer-turn';
import { restorePersonalData, type Placeholders } from './redaction/personal-data';
import { recordRequest } from './request-log';

interface AiGatewayDependencies {
  db: Firestore;
  clock: Clock;
  settings: Settings;
  aiDisclosure: AiDisclosure;
  client: AiClient;
}

interface Requester {
  projectId: string;
  userId: string;
}

type LogRef = DocumentRef<AiRequest>;

const MEMBER_POLICIES = {
  preview: {
    access: 'settings',
    assertConsent: ({ project }, disclosureId) => assertProjectConsent(project, disclosureId),
  },
  staff_assistant: { access: 'member', assertConsent: assertStaffAssistantConsent },
} as const satisfies Record<string, { access: string; assertConsent(subject: ProjectAuthorization, id: string): void }>;

/**
 * The only path to the AI service. Each entry point reads consent from Firestore in the transaction that logs and
 * counts the request, and redacts the message before it is sent.
 */
export class AiGateway {
  readonly #dependencies: AiGatewayDependencies;

  constructor(dependencies: AiGatewayDependencies) {
    this.#dependencies = dependencies;
  }

  /**
   * Returns null if `turn` is not pending. The draft may be stored only while `authorization` still holds.
   * `planReply` runs inside the authorizing transaction, possibly more than once.
   */
  async draftCustomerReply<Output>(
    turn: CustomerTurn,
    planReply: (pendingTurn: PendingTurn) => Promise<ReplyPlan<Output>>,
  ): Promise<{ draft: ReplyDraft; authorization: AssistantAuthorization } | null> {
    const { db, clock, aiDisclosure } = this.#dependencies;
    const decision = await db.runTransaction(async (transaction) => {
      const pendingTurn = await readPendingTurn(turn, transaction);
      if (!pendingTurn) return null;
      const { project, channel, conversation } = pendingTurn;
      const authorization = createAssistantAuthorization(project, conversation);
      const plan: ReplyPlan<Output> = isAssistantActive(project, channel, aiDisclosure.disclosureId)
        ? await planReply(pendingTurn)
        : { type: 'handover', reason: getInactiveAssistantReason(project, aiDisclosure.disclosureId) };
      if (plan.type !== 'request') return { authorization, plan, logRef: null };
      const logRef = await recordRequest(
        this.#dependencies,
        { transaction, project, now: clock.now() },
        {
          purpose: 'customer_reply',
          channelId: channel.id,
          conversationId: conversation.id,
          messageIds: plan.messageIds,
        },
        CHANNEL_CAPABILITIES[channel.kind].isAnonymous ? ['webchat'] : [],
      );
      return { authorization, plan, logRef };
    });
    return (
      decision && {
        draft: await this.#executePlan(decision.plan, decision.logRef),
        authorization: decision.authorization,
      }
    );
  }

  /** Throws unless the requester holds `settings` and the project has consent, both before and after the request. */
  async draftPreviewReply<Output>(requester: Requester, plan: ReplyPlan<Output>): Promise<ReplyDraft> {
    const logRef = plan.type === 'request' ? await this.#recordMemberRequest('preview', requester) : null;
    const draft = await this.#executePlan(plan, logRef);
    await this.#authorizeRequester('preview', requester);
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
    const authorization = await this.#authorizeRequester('staff_assistant', requester);
    if (!response) throw new OperationError('assistant_unavailable', `aiRequestId=${logRef.id} did not complete`);
    const intent = JSON.parse(JSON.stringify(response.output), (_key, value: unknown) =>
      typeof value === 'string' ? restorePersonalData(value, response.placeholders) : value,
    ) as Intent;
    return { ...authorization, intent };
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

  #recordMemberRequest(purpose: keyof typeof MEMBER_POLICIES, requester: Requester): Promise<LogRef | null> {
    const { db, clock } = this.#dependencies;
    return db.runTransaction(async (transaction) => {
      const { project, caller } = await this.#authorizeRequester(purpose, requester, transaction);
      const context = { transaction, project, now: clock.now() };
      const subject = { purpose, userId: caller.userId };
      return recordRequest(this.#dependencies, context, subject, purpose === 'preview' ? [] : ['staff']);
    });
  }

  async #executePlan<Output>(plan: ReplyPlan<Output>, logRef: LogRef | null): Promise<ReplyDraft> {
    if (plan.type !== 'request') return plan;
    if (!logRef) return { type: 'handover', reason: 'ai_daily_limit' };
    const response = await this.#sendRequest(logRef, plan.prompt);
    if (!response) return { type: 'handover', reason: 'ai_unavailable' };
    return plan.verifyOutput(response.output, response.placeholders);
  }

  /** Returns null if the request did not complete; the log entry says why. */
  async #sendRequest<Output>(
    logRef: LogRef,
    prompt: AiPrompt<Output>,
  ): Promise<{ output: Output; placeholders: Placeholders } | null> {
    const { client, clock } = this.#dependencies;
    const { request, placeholders } = redactPrompt(prompt);
    const startTime = clock.now().getTime();
    const completion = await client.requestCompletion(request);
    await logRef.update({ outcome: completion.outcome, durationMs: clock.now().getTime() - startTime });
    return completion.outcome === 'completed' ? { output: completion.output, placeholders } : null;
  }
}
