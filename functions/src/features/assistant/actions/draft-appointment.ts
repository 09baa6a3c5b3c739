import { deserializeSlot, findServiceDurationMin, getRevision, LIMITS, serializeSlot } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { isDeepStrictEqual } from 'node:util';
import { APPOINTMENTS, CATALOG_ITEMS } from '@server/infrastructure/firestore/collections';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';
import { createContactCard, selectCandidate } from '../lookup/cards';
import { findAppointments } from '../lookup/find-appointments';
import { requireCustomers } from '../lookup/record-filter';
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
  const customer = selectCandidate(request, await requireCustomers(request), createContactCard);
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

export async function draftAppointmentMove(request: AssistantRequest): Promise<ActionDraft> {
  const { intent, contextRecords, texts, now } = request;
  const booking = contextRecords[0]?.unconfirmedBooking;
  if (booking && !hasTargetCondition(intent)) {
    // Both proposals have one `recordId`, so at most one of them can be confirmed.
    const target = { appointmentId: booking.recordId, customerId: booking.customerId };
    const proposal = await resolveSlot(request, target, deserializeSlot(booking.after));
    return { kind: 'create_appointment', payload: { ...booking, ...proposal }, recordVersion: null };
  }

  const appointment = await selectTarget(request, 'appointment', async (filter) => {
    const result = await findAppointments(request, filter, 'booked');
    if (intent.date || intent.time || intent.only) return result;
    // A late arrival's appointment, which began earlier today, is a candidate only if none is upcoming.
    const upcoming = result.records.filter(({ start }) => start >= now);
    return upcoming.length > 0 ? { ...result, records: upcoming } : result;
  });
  const { id, service, customerId, familyMember } = appointment;
  const cards = [{ kind: 'appointment' as const, id }];
  if (appointment.status !== 'booked') throw new UnresolvedRequestError(texts.appointmentNotBooked, { cards });
  const before = serializeSlot(appointment);
  const proposal = await resolveSlot(request, { appointmentId: id, customerId, familyMember }, appointment);
  if (isDeepStrictEqual(before, proposal.after)) {
    throw new UnresolvedRequestError(texts.askNewTime, { cards, followUp: 'detail' });
  }
  return {
    kind: 'move_appointment',
    payload: { ...getActionCustomer(appointment), recordId: id, service, before, ...proposal },
    recordVersion: getRevision(appointment),
  };
}
