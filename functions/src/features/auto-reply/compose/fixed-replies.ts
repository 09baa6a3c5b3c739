import {
  getOpeningStatus,
  getUrgentReply,
  isBusinessClosed,
  type HandoverReason,
  type Project,
  type Schedule,
} from '@tafaddal/domain';
import type { ReplyPlan } from '../reply-plan';
import { formatInstant } from './format-hours';

const COURTESY_LINES: Record<ReplyPlan['courtesy'], string> = {
  none: '',
  greeting: 'حيّاك الله!',
  salam: 'وعليكم السلام ورحمة الله وبركاته.',
  thanks: 'حيّاك الله، يسعدنا خدمتك دائماً.',
};
const INVITATION = 'يسعدنا خدمتك، تفضّل بأي سؤال.';

const THANKS = 'شكراً لتواصلك.';
const REQUEST_RECEIPT = 'وصل طلبك إلى فريقنا لمراجعته.';
const FOLLOW_UP_NOTICE = 'سيتابع معك أحد موظفينا بعد قليل.';
const AFTER_HOURS_NOTICE = 'نحن الآن خارج أوقات العمل، وسيتابع معك أحد موظفينا عند بدء الدوام';

/** A greeting that is the whole reply also invites a question. */
export function getCourtesyLine(courtesy: ReplyPlan['courtesy'], { isWholeReply }: { isWholeReply: boolean }): string {
  const isGreeting = courtesy === 'greeting' || courtesy === 'salam';
  return isGreeting && isWholeReply ? `${COURTESY_LINES[courtesy]} ${INVITATION}` : COURTESY_LINES[courtesy];
}

export function getHoldingLine(
  project: Schedule & Pick<Project, 'type' | 'urgentReply'>,
  reason: HandoverReason,
  now: Date,
  { hasDraft = false } = {},
): string {
  const receipt = hasDraft ? REQUEST_RECEIPT : THANKS;
  const urgentReply = reason === 'urgent' ? getUrgentReply(project) : '';
  if (!isBusinessClosed(now, project)) return urgentReply || `${receipt} ${FOLLOW_UP_NOTICE}`;
  const status = getOpeningStatus(now, project);
  const opening = !status.isOpen && status.opensAt ? ` ${formatInstant(status.opensAt, project.timezone, now)}` : '';
  return `${urgentReply ? `${urgentReply}\n\n` : `${receipt} `}${AFTER_HOURS_NOTICE}${opening}.`;
}
