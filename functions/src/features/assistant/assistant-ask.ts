import {
  ACTION_PERMISSIONS,
  applyProjectWording,
  assertStaffAssistantConsent,
  CUSTOMER_ACCESS,
  getRecordsPermission,
  hasAccess,
  type AssistantActionKind,
  type AssistantAnswer,
  type CardReference,
  type ParsedOperationInput,
  type Permission,
} from '@tafaddal/domain';
import { requireUser } from '@server/infrastructure/operations/authorize';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import {
  draftAppointmentCancellation,
  draftAppointmentCreation,
  draftAppointmentMove,
} from './actions/draft-appointment';
import { draftMessage } from './actions/draft-message';
import { draftOrderUpdate } from './actions/draft-order-update';
import { cancelCorrectedActions, createAction, type ActionDraft } from './actions/stored-action';
import { findContact, listAppointments, listConversations, listOrders } from './answer-question';
import { UnresolvedRequestError, type AssistantRequest } from './assistant-request';
import { createIntentPrompt } from './intent/create-intent-prompt';
import type { StaffIntent } from './intent/staff-intent';
import { readContextRecords } from './lookup/read-context-records';
import { answerTextsAr } from './texts/answer-texts.ar';
import { answerTextsEn } from './texts/answer-texts.en';
import { describeCapabilities } from './texts/describe-capabilities';

interface IntentHandler {
  access: 'member' | Permission | typeof CUSTOMER_ACCESS;
  run(request: AssistantRequest): AssistantAnswer | Promise<AssistantAnswer | ActionDraft>;
}

const INTENT_HANDLERS: Record<StaffIntent['intent'], IntentHandler> = {
  list_conversations: { access: 'inbox', run: listConversations },
  list_orders: { access: 'orders', run: listOrders },
  list_appointments: { access: 'appointments', run: listAppointments },
  find_contact: { access: CUSTOMER_ACCESS, run: findContact },
  update_order: { access: ACTION_PERMISSIONS.update_order, run: draftOrderUpdate },
  create_appointment: { access: ACTION_PERMISSIONS.create_appointment, run: draftAppointmentCreation },
  move_appointment: { access: ACTION_PERMISSIONS.move_appointment, run: draftAppointmentMove },
  cancel_appointment: { access: ACTION_PERMISSIONS.cancel_appointment, run: draftAppointmentCancellation },
  send_message: { access: ACTION_PERMISSIONS.send_message, run: draftMessage },
  greeting: { access: 'member', run: describeCapabilities },
  unsupported: { access: 'member', run: describeCapabilities },
};

async function runIntent(request: AssistantRequest): Promise<AssistantAnswer | ActionDraft> {
  const { intent, project, caller, contextRecords, texts } = request;
  const { access, run } = INTENT_HANDLERS[intent.intent];
  if ((access === 'orders' || access === 'appointments') && access !== getRecordsPermission(project.type)) {
    throw new UnresolvedRequestError(texts.wrongProjectType[access]);
  }
  if (!hasAccess(caller, access)) throw new UnresolvedRequestError(texts.permissionDenied);
  if (intent.cardPosition !== null && contextRecords.length === 0) throw new UnresolvedRequestError(texts.unknownCard);
  return run(request);
}

function selectContextCards(
  { contextCards, pendingTexts }: ParsedOperationInput<'assistantAsk'>,
  { cardPosition }: StaffIntent,
): CardReference[] {
  // A position in one of `pendingTexts` refers to an earlier list, from which the only card was already selected.
  const isSelected = pendingTexts.length > 0 && contextCards.length === 1;
  return cardPosition === null || isSelected
    ? contextCards
    : contextCards.filter((_card, index) => index + 1 === cardPosition);
}

function hasChosenCard(
  { contextCards, isCardChosen }: ParsedOperationInput<'assistantAsk'>,
  { cardPosition }: StaffIntent,
): boolean {
  return cardPosition !== null || (isCardChosen ?? (contextCards.length === 1 && contextCards[0]?.kind === 'contact'));
}

function listShownActionIds({ contextCards, shownActionIds }: ParsedOperationInput<'assistantAsk'>): string[] {
  return [...new Set([...shownActionIds, ...contextCards.filter(({ kind }) => kind === 'action').map(({ id }) => id)])];
}

const isActionKind = (name: string): name is AssistantActionKind => name in ACTION_PERMISSIONS;

export const assistantAsk = defineProcedure('assistantAsk', async (context) => {
  const { db, clock, aiGateway, aiDisclosure, input, runMutation } = context;
  const { userId } = context.caller;
  const { locale } = await requireUser(db, userId);
  const texts = applyProjectWording(locale === 'ar' ? answerTextsAr : answerTextsEn, context.project.type);
  const { intent, ...authorization } = await aiGateway.requestStaffIntent(
    { projectId: input.projectId, userId },
    createIntentPrompt(context, [...input.pendingTexts, input.text]),
  );
  const { intent: kind } = intent;
  const actionIds = listShownActionIds(input);
  // Before the draft, so that a correction which ends in a question also cancels the proposal that it corrects.
  if (isActionKind(kind) && actionIds.length > 0) {
    await runMutation((mutation) => cancelCorrectedActions(mutation, actionIds, kind));
  }
  const isCardChosen = hasChosenCard(input, intent);
  const contextRecords = await readContextRecords(authorization, selectContextCards(input, intent));

  try {
    const result = await runIntent({ ...authorization, now: clock.now(), intent, contextRecords, isCardChosen, texts });
    if ('cards' in result) return result;
    const actionId = await runMutation(async (mutation) => {
      assertStaffAssistantConsent(mutation, aiDisclosure.disclosureId);
      return createAction(mutation, result);
    });
    return { text: texts.reviewAction, cards: [{ kind: 'action' as const, id: actionId }] };
  } catch (error) {
    if (error instanceof UnresolvedRequestError) return error.answer;
    throw error;
  }
});
