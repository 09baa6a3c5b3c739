import { isWithinBusinessHours, type Project } from '@tafaddal/domain';

/** Answers both a greeting and thanks. */
export const GREETING = 'حيّاك الله! يسعدنا خدمتك، تفضّل بأي سؤال.';

const HOLDING_LINE = 'شكراً لتواصلك. سيتابع معك أحد موظفينا بعد قليل.';
const AFTER_HOURS_HOLDING_LINE = 'شكراً لتواصلك. نحن الآن خارج أوقات العمل، وسيتابع معك أحد موظفينا عند بدء الدوام.';

export function getHoldingLine(project: Pick<Project, 'hours' | 'timezone'>, now: Date): string {
  const isClosed = project.hours.length > 0 && !isWithinBusinessHours(now, project);
  return isClosed ? AFTER_HOURS_HOLDING_LINE : HOLDING_LINE;
}
