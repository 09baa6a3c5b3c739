import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { findNoticeRoute } from './find-notice-route';
import { readRecordNotice } from './read-record-notice';

export const previewRecordNotice = defineProcedure('previewRecordNotice', async (context) => {
  const { record, notice, noticeId } = await readRecordNotice(context, context.input);
  const { customerName, customerPhone } = record;
  const route = await findNoticeRoute(context, record, notice.kind);
  return { text: notice.text, noticeId, route, customerName, customerPhone };
});
