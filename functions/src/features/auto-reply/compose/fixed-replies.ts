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

const HOLDING_LINE = 'شكراً لتواصلك. سيتابع معك أحد موظفينا بعد قليل.';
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
): string {
  const urgentReply = reason === 'urgent' ? getUrgentReply(project) : '';
  if (!isBusinessClosed(now, project)) return urgentReply || HOLDING_LINE;
  const status = getOpeningStatus(now, project);
  const opening = !status.isOpen && status.opensAt ? ` ${formatInstant(status.opensAt, project.timezone, now)}` : '';
  return `${urgentReply ? `${urgentReply}\n\n` : 'شكراً لتواصلك. '}${AFTER_HOURS_NOTICE}${opening}.`;
}
