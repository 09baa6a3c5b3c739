import {
  composeAppointmentNotice,
  composeOrderNotice,
  getAppointmentNoticeKind,
  getOrderNoticeKind,
  OperationError,
  PROJECT_RECORD_KINDS,
  type CustomerLink,
  type RecordNotice,
  type Revisioned,
} from '@tafaddal/domain';
import { APPOINTMENTS, ORDERS, STAFF } from '@server/infrastructure/firestore/collections';
import { readDocument, requireDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { MemberRead } from '@server/infrastructure/operations/context';
import { assertRecordAccess } from '@server/shared/assert-record-access';

type NoticeRead = MemberRead & { now: Date };

interface NoticeSource<Notice = RecordNotice | null> {
  record: CustomerLink & Revisioned;
  notice: Notice;
}

async function readOrderNotice({ project, transaction, now }: NoticeRead, orderId: string): Promise<NoticeSource> {
  const record = await requireDocument(getDocumentRef(project.ref, ORDERS, orderId), transaction);
  const kind = getOrderNoticeKind(record.status);
  return { record, notice: kind && composeOrderNotice(kind, record, project, now) };
}

async function readAppointmentNotice(
  { project, transaction, now }: NoticeRead,
  appointmentId: string,
): Promise<NoticeSource> {
  const record = await requireDocument(getDocumentRef(project.ref, APPOINTMENTS, appointmentId), transaction);
  const staff = await readDocument(getDocumentRef(project.ref, STAFF, record.staffId), transaction);
  const kind = getAppointmentNoticeKind(record, now);
  const details = { start: record.start, staffName: staff?.displayName };
  return { record, notice: kind && composeAppointmentNotice(kind, details, project, now) };
}

/** The message that states the current status of a shop's order or a clinic's appointment. */
export async function readRecordNotice(
  context: NoticeRead,
  { recordId, noticeId: expectedId }: { recordId: string; noticeId?: string },
): Promise<NoticeSource<RecordNotice> & { noticeId: string }> {
  const { type } = context.project;
  assertRecordAccess(context.caller, PROJECT_RECORD_KINDS[type]);
  const { record, notice } = await (type === 'shop' ? readOrderNotice : readAppointmentNotice)(context, recordId);
  if (!notice) throw new OperationError('notice_outdated', `recordId=${recordId} is finished, and has no message`);
  const noticeId = createHashedId(record.customerId, notice.text);
  if (expectedId && expectedId !== noticeId) {
    throw new OperationError('notice_outdated', `noticeId=${expectedId} is not the message of recordId=${recordId}`);
  }
  return { record, notice, noticeId };
}
