import {
  getOpeningStatus,
  getUrgentReply,
  HOUR_MS,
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
const CLOSED_NOTICE = 'نحن الآن خارج أوقات العمل. راسلنا من فضلك مرة أخرى عند بدء الدوام';
/** Staff do not answer everyone in the first minutes after opening. */
const MIN_REPLY_TIME_MS = HOUR_MS;

/** A greeting that is the whole reply also invites a question. */
export function getCourtesyLine(courtesy: ReplyPlan['courtesy'], { isWholeReply }: { isWholeReply: boolean }): string {
  const isGreeting = courtesy === 'greeting' || courtesy === 'salam';
  return isGreeting && isWholeReply ? `${COURTESY_LINES[courtesy]} ${INVITATION}` : COURTESY_LINES[courtesy];
}

/** Promises no reply that the channel would refuse, which it does after `replyWindowMs`. */
export function getHoldingLine(
  project: Schedule & Pick<Project, 'type' | 'urgentReply'>,
  reason: HandoverReason,
  now: Date,
  { hasDraft = false, replyWindowMs = Infinity } = {},
): string {
  const receipt = hasDraft ? REQUEST_RECEIPT : THANKS;
  const urgentReply = reason === 'urgent' ? getUrgentReply(project) : '';
  if (!isBusinessClosed(now, project)) return urgentReply || `${receipt} ${FOLLOW_UP_NOTICE}`;
  const status = getOpeningStatus(now, project);
  const opensAt = status.isOpen ? null : status.opensAt;
  const opening = opensAt ? ` ${formatInstant(opensAt, project.timezone, now)}` : '';
  const closedMs = opensAt ? opensAt.getTime() - now.getTime() : Infinity;
  const notice = closedMs + MIN_REPLY_TIME_MS <= replyWindowMs ? AFTER_HOURS_NOTICE : CLOSED_NOTICE;
  return `${urgentReply ? `${urgentReply}\n\n` : `${receipt} `}${notice}${opening}.`;
}
