import {
  calculateBalance,
  calculateItemsTotal,
  getOrderCurrency,
  type Appointment,
  type Customer,
  type Order,
  type Project,
  type Staff,
  type WithId,
} from '@tafaddal/domain';
import type { ExportTexts } from './export-texts';
import { createDateCell, createMoneyCell, createWorksheet, type Worksheet } from './workbook';

export interface WorksheetContext {
  project: Project;
  texts: ExportTexts;
}

function formatItems({ items }: Order): string {
  return items.map(({ qty, unit, name }) => [qty, unit, '×', name].filter(Boolean).join(' ')).join(' + ');
}

/** One worksheet with a row for each order, and one with a row for each item. */
export function createOrderWorksheets({ project, texts }: WorksheetContext, storedOrders: Order[]): Worksheet[] {
  const orders = storedOrders.map((order) => ({ ...order, currency: getOrderCurrency(order, project) }));
  const items = orders.flatMap((order) => order.items.map((item) => ({ ...item, order })));
  return [
    createWorksheet(texts.orders, orders, [
      [texts.orderNumber, 14, (order) => order.number],
      [texts.date, 18, (order) => createDateCell(order.createdAt, project.timezone)],
      [texts.customer, 24, (order) => order.customerName],
      [texts.phone, 16, (order) => order.customerPhone],
      [texts.items, 44, formatItems],
      [texts.total, 14, (order) => createMoneyCell(order.total, order.currency)],
      [texts.paid, 14, (order) => createMoneyCell(order.paidAmount, order.currency)],
      [
        texts.balance,
        14,
        (order) => (order.status === 'cancelled' ? null : createMoneyCell(calculateBalance(order), order.currency)),
      ],
      [texts.currency, 10, (order) => order.currency],
      [texts.status, 14, (order) => texts.statuses[order.status]],
      [texts.dueAt, 18, (order) => createDateCell(order.dueAt, project.timezone)],
      [texts.fulfillment, 18, (order) => order.fulfillment && texts[order.fulfillment]],
      [texts.address, 32, (order) => order.address],
      [texts.notes, 32, (order) => order.notes],
    ]),
    createWorksheet(texts.items, items, [
      [texts.orderNumber, 14, ({ order }) => order.number],
      [texts.item, 32, (item) => item.name],
      [texts.qty, 10, (item) => item.qty],
      [texts.unit, 10, (item) => item.unit],
      [texts.unitPrice, 14, ({ unitPrice, order }) => createMoneyCell(unitPrice, order.currency)],
      [
        texts.total,
        14,
        ({ order: { currency }, ...item }) => createMoneyCell(calculateItemsTotal([item], currency), currency),
      ],
      [texts.currency, 10, ({ order }) => order.currency],
      [texts.status, 14, ({ order }) => texts.statuses[order.status]],
    ]),
  ];
}

export function createAppointmentWorksheet(
  { project, texts }: WorksheetContext,
  appointments: Appointment[],
  staff: (WithId<Staff> | null)[],
): Worksheet {
  const staffNames = new Map(staff.map((person) => [person?.id, person?.displayName]));
  return createWorksheet(texts.appointments, appointments, [
    [texts.date, 18, ({ start }) => createDateCell(start, project.timezone)],
    [texts.patient, 24, ({ customerName }) => customerName],
    [texts.phone, 16, ({ customerPhone }) => customerPhone],
    [texts.service, 28, ({ service }) => service],
    [texts.staff, 24, ({ staffId }) => staffNames.get(staffId)],
    [texts.durationMin, 18, ({ durationMin }) => durationMin],
    [texts.status, 14, ({ status }) => texts.statuses[status]],
    [texts.familyMember, 20, ({ familyMember }) => familyMember],
    [texts.notes, 32, ({ note }) => note],
  ]);
}

export function createCustomerWorksheet(
  { project, texts }: WorksheetContext,
  customers: Pick<Customer, 'name' | 'phone' | 'firstSeenAt'>[],
): Worksheet {
  return createWorksheet(project.type === 'clinic' ? texts.patients : texts.customers, customers, [
    [texts.name, 28, ({ name }) => name],
    [texts.phone, 16, ({ phone }) => phone],
    [texts.firstSeenAt, 18, ({ firstSeenAt }) => createDateCell(firstSeenAt, project.timezone)],
  ]);
}
