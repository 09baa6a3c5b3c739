import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isHandoverRequest } from './handover-request';

const REQUESTS = {
  'a request to talk': [
    'أرغب في التواصل مع الإدارة',
    'ابغى اتفاهم مع احد فاهم',
    'عايز اتكلم مع حد عاقل',
    'في مجال احكي مع الدكتور',
    'رايد احجي ويا المشرف',
    'خصني نتكلم مع مول المحل',
    'may I speak with a member of staff',
    'je veux parler à un conseiller',
  ],
  'Arabizi with any vowels': ['3ayez atkalem ma3 7ad', '3ayz atklm m3 7d', 'bidi a7ki ma3 mwazzaf'],
  'a request for a transfer': ['ممكن توصلني بالمدير', 'ممكن تحولني عالاستقبال', 'put me through to the front desk'],
  'a request for a person': ['أحتاج موظفاً يحل مشكلتي', 'صيحلي المسؤول', 'وين الموظف', 'get me a human'],
  'a request for a reply': ['مفيش حد يرد عليا؟', 'أريد أن يرد علي إنسان', 'ابعتلي حد يكلمني'],
  'a request for a call': ['دقوا علي', 'يرجى الاتصال بي على رقمي', 'عيطو ليا عافاكم', 'please call me'],
  'a rejection of the assistant': ['طفشت من البوت', 'لا أريد التحدث مع آلة', 'أوقف الرد الآلي', 'no bots please'],
  'a bare noun': ['خدمة العملاء لو سمحت', 'موظف بشري 🙏', 'operator!!!'],
  'a request after a negation of something else': ['لا، أريد موظفاً', 'لا ابي موظف', 'ما ابغى اكلمك ابغى موظف'],
  'a misspelling': ['ابي أكلم موضفه', 'اريدالتحدث مع موظف', 'حولنييي للمدييير', 'talk to a representitive'],
};

const OTHER_MESSAGES = {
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

  it('finds a request on the line after any other message', () => {
    const property = fc.property(fc.oneof(message, fc.string({ unit: 'binary' })), (text) => {
      expect(isHandoverRequest(`${text}\nبدي احكي مع المشرف`)).toBe(true);
    });
    fc.assert(property, { seed: 2, numRuns: 300 });
  });
});
