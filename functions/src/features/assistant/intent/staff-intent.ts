import { APPOINTMENT_STATUSES, CHANNEL_KINDS, ORDER_STATUSES } from '@tafaddal/domain';
import * as z from 'zod';

/** Some providers refuse a union with null, so the model answers `emptyValue`, which is parsed as null. */
function createOptionalSchema<Value, const Empty extends Value>(
  schema: z.ZodType<Value>,
  emptyValue: Empty,
): z.ZodType<Exclude<Value, Empty> | null> {
  return z
    .preprocess((value) => (value === null ? emptyValue : value), schema)
    .transform((value) => (value === emptyValue ? null : (value as Exclude<Value, Empty>)));
}

const createChoiceSchema = <const Value extends string>(values: readonly Value[]): z.ZodType<Value | null> =>
  createOptionalSchema<Value | 'none', 'none'>(z.literal([...values, 'none']), 'none');
const createTextSchema = (format: z.ZodType = z.string()): z.ZodType<string | null> =>
  createOptionalSchema(
    z.string().refine((text) => text === '' || format.safeParse(text).success),
    '',
  );

const numberSchema = createOptionalSchema(z.number(), 0);
const dateSchema = createTextSchema(z.iso.date().startsWith('20'));
const timeSchema = createTextSchema(z.iso.time({ precision: -1 }));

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
    'cancel_appointment',
    'send_message',
    'greeting',
    'unsupported',
  ]),
  customerSpellings: z.array(z.string()),
  staffSpellings: z.array(z.string()),
  isOwn: z.boolean(),
  refersToCard: z.boolean(),
  cardPosition: numberSchema,
  only: createChoiceSchema(['latest', 'next']),
  conversationStatus: createChoiceSchema(['waiting', 'assigned', 'bot', 'closed', 'open', 'unread']),
  channelKind: createChoiceSchema(CHANNEL_KINDS),
  orderNumber: numberSchema,
  orderStatus: createChoiceSchema([...ORDER_STATUSES, 'open']),
  orderTiming: createChoiceSchema(['placed', 'overdue']).default(null),
  payment: createChoiceSchema(['paid', 'unpaid']).default(null),
  appointmentStatus: createChoiceSchema(APPOINTMENT_STATUSES),
  date: dateSchema,
  endDate: dateSchema,
  time: timeSchema,
  newDate: dateSchema,
  newTime: timeSchema,
  shiftMin: numberSchema,
  newStaffSpellings: z.array(z.string()),
  service: createTextSchema(),
  durationMin: numberSchema,
  messageText: createTextSchema(),
});

export type StaffIntent = z.infer<typeof staffIntentSchema>;
