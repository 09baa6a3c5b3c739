import { normalizeText, type MessageTemplate } from '@tafaddal/domain';

/** Each pattern matches the normalized text before a placeholder. */
const FIELD_PATTERNS = {
  customerName: /(^|\s)(مرحبا|اهلا|وسهلا|عزيزي|عزيزتي|السيده?|hello|hi|dear)( بك| يا)?$/,
  orderNumber: /(طلب\S* رقم|رقم (ال)?طلب\S*|order( number| no\.?)?)$/,
  amount: /(مبلغ|المجموع|الاجمالي|بقيمه|total|amount)( is)?$/,
  time: /(الساعه|الوقت|\btime|\}\} at)$/,
  date: /(\sيوم|تاريخ|\bdate|\bon)$/,
};

export type TemplateFieldKind = keyof typeof FIELD_PATTERNS;

/** Meta numbers a template's parameters, so only the words before each one tell what it stands for. */
export function inferFieldKinds({ body, parameterCount }: MessageTemplate): (TemplateFieldKind | undefined)[] {
  return Array.from({ length: parameterCount }, (_, index) => {
    const [precedingText = ''] = body.split(`{{${index + 1}}}`);
    const words = normalizeText(precedingText).replace(/[\s:#,،*]+$/, '');
    return (Object.keys(FIELD_PATTERNS) as TemplateFieldKind[]).find((kind) => FIELD_PATTERNS[kind].test(words));
  });
}
