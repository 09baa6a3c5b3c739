import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { createLineSchema, displayNameSchema, idSchema, instantSchema, revisionShape } from '../operations/fields';
import { APPOINTMENT_STATUSES, MAX_APPOINTMENT_DURATION_MIN, MIN_APPOINTMENT_DURATION_MIN } from './appointment';

export const durationMinSchema = z.int().min(MIN_APPOINTMENT_DURATION_MIN).max(MAX_APPOINTMENT_DURATION_MIN);

export const appointmentsOperations = {
  saveAppointment: defineOperation('appointments', {
    ...revisionShape,
    appointmentId: idSchema.optional(),
    customerId: idSchema,
    conversationId: idSchema.nullish(),
    staffId: idSchema,
    service: createLineSchema(1, 120),
    start: instantSchema.pipe(z.date().min(new Date('2000-01-01')).max(new Date('2100-01-01'))),
    durationMin: durationMinSchema,
    status: z.enum(APPOINTMENT_STATUSES).optional(),
  }).withOutput<{ appointmentId: string }>(),
  setAppointmentStatus: defineOperation('appointments', {
    ...revisionShape,
    appointmentId: idSchema,
    status: z.enum(APPOINTMENT_STATUSES),
  }),
  saveStaff: defineOperation('appointments', {
    ...revisionShape,
    staffId: idSchema.optional(),
    displayName: displayNameSchema,
    bookable: z.boolean(),
  }).withOutput<{ staffId: string }>(),
};
