import { GraphError } from './graph-error';

const TEMPLATES = [
  { name: 'follow_up', language: 'ar', status: 'APPROVED', text: 'مرحباً، نتابع معك استفسارك السابق. كيف نخدمك؟' },
  { name: 'order_ready', language: 'ar', status: 'APPROVED', text: 'مرحباً {{1}}، طلبك رقم {{2}} جاهز للاستلام.' },
  { name: 'appointment_reminder', language: 'ar', status: 'APPROVED', text: 'نذكّرك بموعدك يوم {{1}} الساعة {{2}}.' },
  { name: 'seasonal_offer', language: 'ar', status: 'PENDING', text: 'عرض الموسم: خصم {{1}} حتى نهاية الأسبوع.' },
];

export function listTemplates(): object[] {
  return TEMPLATES.map(({ text, ...template }, index) => ({
    ...template,
    id: String(index + 1),
    category: 'UTILITY',
    parameter_format: 'POSITIONAL',
    components: [{ type: 'BODY', text }],
  }));
}

export function renderTemplate(name: string, language: string, parameters: string[]): string {
  const template = TEMPLATES.find((candidate) => candidate.name === name && candidate.language === language);
  if (template?.status !== 'APPROVED') {
    throw new GraphError({ code: 132001 }, `No approved template has name=${name} and language=${language}`, 404);
  }
  const placeholderPattern = /\{\{(\d+)\}\}/g;
  const expectedCount = template.text.match(placeholderPattern)?.length ?? 0;
  if (parameters.length !== expectedCount) {
    throw new GraphError({ code: 132000 }, `Expected ${expectedCount} parameters, received ${parameters.length}`);
  }
  return template.text.replace(placeholderPattern, (_, position) => parameters[Number(position) - 1] ?? '');
}
