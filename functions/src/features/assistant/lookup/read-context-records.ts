import {
  hasAccess,
  OperationError,
  type Appointment,
  type AssistantAction,
  type CardReference,
  type Conversation,
  type Order,
} from '@tafaddal/domain';
import { requireCustomer } from '@server/features/customers/require-customer';
import { APPOINTMENTS, ORDERS } from '@server/infrastructure/firestore/collections';
import { requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberRead } from '@server/infrastructure/operations/context';
import { requireConversation } from '@server/shared/require-conversation';
import { assertActionPermission, requireOwnAction } from '../actions/stored-action';

/** The record behind a card that was last shown. */
export interface ContextRecord {
  id: string;
  customerId: string;
  conversation?: Stored<Conversation>;
  order?: Stored<Order>;
  appointment?: Stored<Appointment>;
  unconfirmedBooking?: Extract<AssistantAction, { kind: 'create_appointment' }>['payload'];
}

const ACTION_RECORD_KINDS = {
  update_order: 'order',
  create_appointment: 'appointment',
  move_appointment: 'appointment',
  cancel_appointment: 'appointment',
  send_message: 'conversation',
} as const;

async function readContextRecord(context: MemberRead, { kind, id }: CardReference): Promise<ContextRecord | null> {
  const { project, caller } = context;
  switch (kind) {
    case 'contact':
      return { id, customerId: (await requireCustomer(context, id)).id };
    case 'conversation': {
      const conversation = await requireConversation(context, id);
      return { id, customerId: conversation.customerId, conversation };
    }
    case 'order': {
      if (!hasAccess(caller, 'orders')) return null;
      const order = await requireDocument(getDocumentRef(project.ref, ORDERS, id));
      return { id, customerId: order.customerId, order };
    }
    case 'appointment': {
      if (!hasAccess(caller, 'appointments')) return null;
      const appointment = await requireDocument(getDocumentRef(project.ref, APPOINTMENTS, id));
      return { id, customerId: appointment.customerId, appointment };
    }
    case 'action': {
      const action = await requireOwnAction(context, id);
      assertActionPermission(context, action.kind);
      const { recordId, customerId } = action.payload;
      return action.kind === 'create_appointment' && action.state !== 'done'
        ? { id: recordId, customerId, unconfirmedBooking: action.payload }
        : readContextRecord(context, { kind: ACTION_RECORD_KINDS[action.kind], id: recordId });
    }
  }
}

/** The client supplies `cards`, so each is authorized again. One that the caller cannot read is ignored. */
export async function readContextRecords(context: MemberRead, cards: CardReference[]): Promise<ContextRecord[]> {
  const records = await Promise.all(
    cards.map((card) =>
      readContextRecord(context, card).catch((error: unknown) => {
        if (error instanceof OperationError) return null;
        throw error;
      }),
    ),
  );
  return records.filter((record) => record !== null);
}
