import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isHandoverRequest } from './handover-request';

const REQUESTS = {
  'a request to talk': [
    'أرغب في التواصل مع الإدارة',
    'عايز اتكلم مع حد',
    'رايد احجي ويا المشرف',
    'خصني نتكلم مع مول المحل',
    'may I speak with a real person?',
  ],
  Arabizi: ['3ayez atkalem ma3 7ad', 'bidi a7ki ma3 mwazzaf'],
  'a request for a transfer': ['ممكن توصلني بالمدير', 'حولوني على الاستقبال', 'put me through to the manager'],
  'a request for a person': ['أحتاج موظفاً', 'السلام عليكم، ابي موظف', 'get me a human'],
  'a request for a reply': ['ممكن حد يرد عليا؟', 'خلوا الموظف يكلمني'],
  'a rejection of the assistant': ['لا أريد التحدث مع روبوت', 'مش عايز بوت، عايز موظف', 'no bots please'],
  'a bare noun': ['خدمة العملاء لو سمحت', 'موظف بشري 🙏', 'operator!!!'],
  'a misspelling': ['ابي أكلم موضفه', 'حولنييي للمدييير'],
};

const OTHER_MESSAGES = {
  'a question about the staff': [
    'هل يوجد موظفات؟',
    'انا موظفة',
    'كيف اوصل لقسم الأشعة؟',
    'كيف أتواصل مع خدمة العملاء؟',
  ],
  'a request beside a question or an emergency': ['بكم الكنافة؟ وأبغى موظف', 'النزيف مش بيقف، عايز اكلم حد'],
  'a mention of a person': ['الموظفة كانت رائعة', 'أنا المدير وأريد فاتورة ضريبية', 'I am a travel agent'],
  'a declined transfer': ['لا أحتاج إلى التحدث مع أحد', 'ماكو داعي تحولني للموظف', "don't transfer me to an agent"],
  'a declined call': ['مش لازم حد يكلمني', 'لا تتصلوا علي ارسلوا واتساب', 'no need to call me'],
  'a past conversation': ['تحدثت مع خدمة العملاء', 'اتصل بي الموظف وأكد الطلب', 'الدكتور حولني لاخصائي تقويم'],
  "the customer's own manager": ['لازم اكلم المدير وارجعلكم', 'بدي احكي مع المدير تبعي', 'I must talk to my manager'],
  'a question about who answers': ['مين معي موظف ولا بوت', 'هل أتحدث مع إنسان؟', 'am I talking to a human?'],
  'a task for a person': ['ابي موظف يركب المكيف', 'ممكن حد يستلم عني', 'خلي المندوب يتصل علي لما يوصل'],
  'a homograph': ['اعطيني واحد لو سمحت', 'حولني للأحد', 'ممكن اتصل لحد الساعه كام', 'ما ابي ماكينة ابي كبسولات'],
  'a compound noun': ['I want the employee discount', 'I need a human hair wig'],
  'a message without words': ['', ' \n ', '؟؟', '👍'],
};

describe.each(Object.entries(REQUESTS))('accepts %s', (_description, texts) => {
  it.each(texts)('%s', (text) => expect(isHandoverRequest(text)).toBe(true));
});

describe.each(Object.entries(OTHER_MESSAGES))('rejects %s', (_description, texts) => {
  it.each(texts)('%j', (text) => expect(isHandoverRequest(text)).toBe(false));
});

describe('properties', () => {
  const requests = Object.values(REQUESTS).flat();
  const message = fc.constantFrom(...requests, ...Object.values(OTHER_MESSAGES).flat());

  it('ignores diacritics, tatweel, bidirectional marks and letter case', () => {
    const marks = fc.infiniteStream(fc.constantFrom('', '', '\u064E', '\u0651', '\u0640', '\u200F'));
    const property = fc.property(message, marks, (text, markStream) => {
      const decoratedText = text.replace(/[ء-ي]/g, (letter) => letter + markStream.next().value).toUpperCase();
      expect(isHandoverRequest(decoratedText)).toBe(requests.includes(text));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

it("leaves an FAQ's own question to the model", () => {
  const faqQuestions = ['هل يمكنني التحدث مع المدير؟'];
  expect(isHandoverRequest('هل يمكنني التحدث مع المدير', faqQuestions)).toBe(false);
  expect(isHandoverRequest('هل يمكنني التحدث مع موظف', faqQuestions)).toBe(true);
});
