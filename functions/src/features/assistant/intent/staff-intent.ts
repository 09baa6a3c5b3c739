import { APPOINTMENT_STATUSES, CHANNEL_KINDS, ORDER_STATUSES } from '@tafaddal/domain';
import * as z from 'zod';

// Factories, because a reused schema becomes a JSON Schema `$ref`, which some providers reject.
const createDateSchema = (): z.ZodNullable<z.ZodString> =>
  z
    .string()
    .refine((text) => text.startsWith('20') && z.iso.date().safeParse(text).success)
    .nullable();
const createTimeSchema = (): z.ZodNullable<z.ZodString> =>
  z
    .string()
    .refine((text) => z.iso.time({ precision: -1 }).safeParse(text).success)
    .nullable();

/** One flat object of plain types, which is the subset of JSON Schema that every provider can enforce. */
export const staffIntentSchema = z.object({
  intent: z.enum([
    'list_conversations',
    'list_orders',
    'list_appointments',
    'find_contact',
    'update_order',
    'create_appointment',
    'move_appointment',
    'send_message',
    'greeting',
    'unsupported',
  ]),
  customerSpellings: z.array(z.string()),
  staffSpellings: z.array(z.string()),
  isOwn: z.boolean(),
  refersToCard: z.boolean(),
  cardPosition: z.number().nullable(),
  only: z.enum(['latest', 'next']).nullable(),
  conversationStatus: z.enum(['waiting', 'assigned', 'bot', 'closed', 'open', 'unread']).nullable(),
  channelKind: z.enum(CHANNEL_KINDS).nullable(),
  orderNumber: z.number().nullable(),
  orderStatus: z.enum([...ORDER_STATUSES, 'open']).nullable(),
  appointmentStatus: z.enum(APPOINTMENT_STATUSES).nullable(),
  date: createDateSchema(),
  endDate: createDateSchema(),
  time: createTimeSchema(),
  newDate: createDateSchema(),
  newTime: createTimeSchema(),
  shiftMin: z.number().nullable(),
  newStaffSpellings: z.array(z.string()),
  service: z.string().nullable(),
  durationMin: z.number().nullable(),
  messageText: z.string().nullable(),
});

export type StaffIntent = z.infer<typeof staffIntentSchema>;
