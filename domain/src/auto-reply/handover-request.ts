import { normalizeText } from '../text/normalize';

const REQUEST = /(اكلم|التحدث|احكي|اتكلم|حولني|talk|speak)( \S+){0,3} \S*(موظف|مدير|انسان|بشر|agent|human|person)/;

export function isHandoverRequest(text: string): boolean {
  return REQUEST.test(normalizeText(text));
}
