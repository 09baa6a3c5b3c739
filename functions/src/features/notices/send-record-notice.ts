import { getRevision, OperationError } from '@tafaddal/domain';
import { queueCustomerTemplate } from '@server/features/conversations/queue-customer-template';
import { queueEmployeeMessage } from '@server/features/conversations/queue-employee-message';
import { deliverQueuedMessage } from '@server/features/conversations/send-message';
import { createHashedId } from '@server/infrastructure/hash';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { findNoticeRoute } from './find-notice-route';
import { readRecordNotice } from './read-record-notice';

/** Sends as the caller's own reply, with the same authorization. One text goes once for each revision of the record. */
export const sendRecordNotice = defineProcedure('sendRecordNotice', async (context) => {
  const { input } = context;
  const { recordId } = input;
  const { record, notice, noticeId } = await readRecordNotice(context, input);
  const { text = notice.text } = input;
  const route = await findNoticeRoute(context, record, notice.kind);
  if (route.type === 'none') {
    throw new OperationError('notice_unreachable', `recordId=${recordId} has no route: obstacle=${route.obstacle}`);
  }
  if (route.type === 'template' && text !== notice.text) {
    throw new OperationError('reply_window_closed', `text cannot replace template=${notice.template.name}`);
  }

  const messageId = createHashedId(recordId, String(getRevision(record)), route.type, text);
  const queued = await context.runMutation(async (mutation) => {
    await readRecordNotice(mutation, { recordId, noticeId });
    if (route.type === 'template') {
      const content = { messageId, text, template: notice.template };
      return queueCustomerTemplate(mutation, { ...route, ...content, customerId: record.customerId });
    }
    const { conversationId } = route;
    const lastSeenSequence = conversationId === record.conversationId ? (input.lastSeenSequence ?? 0) : 0;
    return queueEmployeeMessage(mutation, { conversationId, messageId, text, lastSeenSequence });
  });
  return deliverQueuedMessage(context, { ...queued, messageId });
});
