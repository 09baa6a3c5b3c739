import { getLocalInstant, LIMITS, OperationError, type RecordKind, type Project } from '@tafaddal/domain';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import { APPOINTMENTS, CUSTOMERS, ORDERS, STAFF } from '@server/infrastructure/firestore/collections';
import {
  countDocuments,
  readDocuments,
  readQuery,
  selectFields,
  type Stored,
} from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { requireUser } from '@server/infrastructure/operations/authorize';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { assertRecordAccess } from '@server/shared/assert-record-access';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { filterByPeriod, type Period } from '../periods';
import { EXPORT_TEXTS } from './export-texts';
import {
  createAppointmentWorksheet,
  createCustomerWorksheet,
  createOrderWorksheets,
  type WorksheetContext,
} from './record-worksheets';
import { writeWorkbook, type Worksheet } from './workbook';

const MINUTES_PER_DAY = 1440;

interface ExportContext extends WorksheetContext {
  project: Stored<Project>;
  period: Period;
}

/** Oldest first. It counts before it reads, so that a range past the limit is refused quickly. */
async function readRecords<Data extends DocumentData>(
  collection: Query<Data, Data>,
  dateField: keyof Data & string,
  period: Period,
): Promise<Data[]> {
  const maxCount = LIMITS.exportedRecordCount;
  const query = filterByPeriod(collection, dateField, period)
    .orderBy(dateField)
    .limit(maxCount + 1);
  if ((await countDocuments(query)) > maxCount) {
    throw new OperationError('export_too_large', `the range holds more than maxCount=${maxCount} records`);
  }
  return readQuery(query);
}

/** The first worksheet has a header and one row for each record. */
const WORKSHEET_READERS: Record<RecordKind, (context: ExportContext) => Promise<Worksheet[]>> = {
  async orders(context) {
    const orders = await readRecords(getCollection(context.project.ref, ORDERS), 'createdAt', context.period);
    return createOrderWorksheets(context, orders);
  },
  async appointments(context) {
    const projectRef = context.project.ref;
    const appointments = await readRecords(getCollection(projectRef, APPOINTMENTS), 'start', context.period);
    const staffIds = [...new Set(appointments.map(({ staffId }) => staffId))];
    const staff = await readDocuments(staffIds.map((staffId) => getDocumentRef(projectRef, STAFF, staffId)));
    return [createAppointmentWorksheet(context, appointments, staff)];
  },
  async customers(context) {
    const customers = selectFields(getCollection(context.project.ref, CUSTOMERS), ['name', 'phone', 'firstSeenAt']);
    return [createCustomerWorksheet(context, await readRecords(customers, 'firstSeenAt', context.period))];
  },
};

export const exportRecords = defineProcedure('exportRecords', async ({ db, input, project, caller, runMutation }) => {
  const { kind, from, to } = input;
  assertRecordAccess(caller, kind);
  if (from > to) throw new OperationError('invalid_input', `from=${from} is after to=${to}`);

  const locale = input.locale ?? (await requireUser(db, caller.userId)).locale;
  const period = {
    start: getLocalInstant(from, project.timezone),
    end: new Date(+getLocalInstant(to, project.timezone, MINUTES_PER_DAY) - 1),
  };
  const worksheets = await WORKSHEET_READERS[kind]({ project, period, texts: EXPORT_TEXTS[locale] });
  const content = await writeWorkbook(worksheets, locale);
  await runMutation(async (context) => {
    assertRecordAccess(context.caller, kind);
    const subjectLabel = `${from} – ${to}`;
    await recordAuditEvent(context, { type: `${kind}_exported`, actorUserId: caller.userId, subjectLabel });
  });
  return {
    fileName: `${kind}_${from}_${to}.xlsx`,
    contentBase64: content.toString('base64'),
    recordCount: (worksheets[0]?.data.length ?? 1) - 1,
  };
});
