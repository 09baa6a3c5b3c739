import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import {
  createLineSchema,
  displayNameSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  revisionShape,
} from '../operations/fields';
import { hoursSchema } from '../projects/hours-schema';
import { STAFF_COLOR_NAMES } from '../theme/staff-colors';
import { APPOINTMENT_STATUSES, MAX_APPOINTMENT_DURATION_MIN, MIN_APPOINTMENT_DURATION_MIN } from './appointment';
import { SLOT_WARNINGS } from './slot-rules';

export const durationMinSchema = z.int().min(MIN_APPOINTMENT_DURATION_MIN).max(MAX_APPOINTMENT_DURATION_MIN);

/** The warnings that the member confirmed; any other is a refusal. Undefined skips the check. */
const acceptedWarningsSchema = z.array(z.enum(SLOT_WARNINGS)).max(SLOT_WARNINGS.length).optional();

const timeOffSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'expected to >= from' });

export const appointmentsOperations = {
  saveAppointment: defineOperation('appointments', {
    ...revisionShape,
    appointmentId: idSchema.optional(),
    customerId: idSchema,
    conversationId: idSchema.nullish(),
    /** The conversation's open draft, which this creation or edit consumes. */
    draftId: idSchema.optional(),
    staffId: idSchema,
    service: createLineSchema(1, 120),
    start: instantSchema.pipe(z.date().min(new Date('2000-01-01')).max(new Date('2100-01-01'))),
    durationMin: durationMinSchema,
    status: z.enum(APPOINTMENT_STATUSES).optional(),
    familyMember: createLineSchema(0, 60).optional(),
    note: z.string().trim().max(LIMITS.appointmentNoteLength).optional(),
    acceptedWarnings: acceptedWarningsSchema,
  }).withOutput<{ appointmentId: string }>(),
  setAppointmentStatus: defineOperation('appointments', {
    ...revisionShape,
    appointmentId: idSchema,
    status: z.enum(APPOINTMENT_STATUSES),
    acceptedWarnings: acceptedWarningsSchema,
  }),
  saveStaff: defineOperation('appointments', {
    ...revisionShape,
    staffId: idSchema.optional(),
    displayName: displayNameSchema,
    bookable: z.boolean(),
    color: z.enum(STAFF_COLOR_NAMES).optional(),
    hours: hoursSchema.nullish(),
    timeOff: z.array(timeOffSchema).max(LIMITS.timeOffPerStaff).optional(),
  }).withOutput<{ staffId: string }>(),
  deleteStaff: defineOperation('appointments', { ...revisionShape, staffId: idSchema }),
};
