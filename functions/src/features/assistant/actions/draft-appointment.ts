import { deserializeSlot, findServiceDurationMin, getRevision, LIMITS, serializeSlot } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { isDeepStrictEqual } from 'node:util';
import { APPOINTMENTS, CATALOG_ITEMS } from '@server/infrastructure/firestore/collections';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';
import { findAppointments } from '../lookup/find-appointments';
import { identifyCustomer } from '../lookup/find-customer';
import { resolveSlot } from './resolve-slot';
import { hasTargetCondition, selectTarget } from './select-target';
import { getActionCustomer, type ActionDraft } from './stored-action';

async function readServiceDurationMin({ project, intent: { service } }: AssistantRequest): Promise<number | null> {
  if (!service) return null;
  const items = await readQuery(getCollection(project.ref, CATALOG_ITEMS).limit(LIMITS.catalogItemCount));
  return findServiceDurationMin(items, service);
}

export async function draftAppointmentCreation(request: AssistantRequest): Promise<ActionDraft> {
  const { intent, project, texts } = request;
  const customer = await identifyCustomer(request);
  const service = OPERATIONS.saveAppointment.input.shape.service.safeParse(intent.service || texts.defaultService).data;
  if (!service) throw new UnresolvedRequestError(texts.askService, { followUp: 'detail' });
  const recordId = getDocumentRef(project.ref, APPOINTMENTS).id;
  // A booking has no existing record, so a model that filled those fields meant the new slot.
  const slotIntent = {
    ...intent,
    durationMin: intent.durationMin ?? (await readServiceDurationMin(request)),
    newDate: intent.newDate ?? intent.date,
    newTime: intent.newTime ?? intent.time,
    newStaffSpellings: [...intent.newStaffSpellings, ...intent.staffSpellings],
  };
  return {
    kind: 'create_appointment',
    payload: {
      customerId: customer.id,
      customerName: customer.name,
      customerPhone: customer.phone,
      recordId,
      service,
      ...(await resolveSlot({ ...request, intent: slotIntent }, { appointmentId: recordId, customerId: customer.id })),
    },
    recordVersion: null,
  };
}

type CancellationDraft = Extract<ActionDraft, { kind: 'cancel_appointment' }>;

/** The part of a draft that identifies the booked appointment which the request changes. */
async function selectBookedAppointment(request: AssistantRequest): Promise<Omit<CancellationDraft, 'kind'>> {
  const { intent, texts, now } = request;
  const appointment = await selectTarget(request, 'appointment', async (filter) => {
    const result = await findAppointments(request, filter, 'booked');
    if (intent.date || intent.time || intent.only) return result;
    // A late arrival's appointment, which began earlier today, is a candidate only if none is upcoming.
    const upcoming = result.records.filter(({ start }) => start >= now);
    return upcoming.length > 0 ? { ...result, records: upcoming } : result;
  });
  const { id, service, status, familyMember = '' } = appointment;
  if (status !== 'booked') {
    throw new UnresolvedRequestError(texts.appointmentNotBooked, { cards: [{ kind: 'appointment', id }] });
  }
  return {
    payload: {
      ...getActionCustomer(appointment),
      recordId: id,
      service,
      familyMember,
      before: serializeSlot(appointment),
    },
    recordVersion: getRevision(appointment),
  };
}

export async function draftAppointmentCancellation(request: AssistantRequest): Promise<ActionDraft> {
  const { intent, contextRecords, texts } = request;
  if (contextRecords[0]?.unconfirmedBooking && !hasTargetCondition(intent)) {
    throw new UnresolvedRequestError(texts.bookingWithdrawn);
  }
  return { kind: 'cancel_appointment', ...(await selectBookedAppointment(request)) };
}

export async function draftAppointmentMove(request: AssistantRequest): Promise<ActionDraft> {
  const { intent, contextRecords, texts } = request;
  const booking = contextRecords[0]?.unconfirmedBooking;
  if (booking && !hasTargetCondition(intent)) {
    // Both proposals have one `recordId`, so at most one of them can be confirmed.
    const target = { appointmentId: booking.recordId, customerId: booking.customerId };
    const proposal = await resolveSlot(request, target, deserializeSlot(booking.after));
    return { kind: 'create_appointment', payload: { ...booking, ...proposal }, recordVersion: null };
  }

  const { payload, recordVersion } = await selectBookedAppointment(request);
  const { recordId: id, customerId, familyMember, before } = payload;
  const proposal = await resolveSlot(request, { appointmentId: id, customerId, familyMember }, deserializeSlot(before));
  if (isDeepStrictEqual(before, proposal.after)) {
    throw new UnresolvedRequestError(texts.askNewTime, { cards: [{ kind: 'appointment', id }], followUp: 'detail' });
  }
  return { kind: 'move_appointment', payload: { ...payload, ...proposal }, recordVersion };
}
