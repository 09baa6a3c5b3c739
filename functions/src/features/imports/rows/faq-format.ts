import { normalizeText, type FaqText } from '@tafaddal/domain';
import { faqTextSchema } from '@tafaddal/domain/schemas';
import { parseText } from './parse-cells';
import type { RowFormat } from './row-format';

const SAMPLES = {
  ar: [
    ['السؤال', 'الجواب'],
    ['ما هي طرق الدفع؟', 'نقبل الدفع نقداً وبالبطاقة.'],
    ['هل يوجد موقف سيارات؟', 'نعم، يوجد موقف مجاني خلف المبنى.'],
  ],
  en: [
    ['Question', 'Answer'],
    ['How can I pay?', 'We accept cash and cards.'],
    ['Is there parking?', 'Yes, there is free parking behind the building.'],
  ],
};

export const FAQ_FORMAT: RowFormat<FaqText> = {
  titlePatterns: {
    question: [/^((نص )?(سوال|اسيله|استفسار)( (عميل|زبون|شايعه?))?|(faq |customer )?questions?( text)?)$/, /^(س|q)$/],
    answer: [/^((نص )?(جواب|اجابه|اجوبه|اجابات|رد|ردود)|(faq )?answers?( text)?|reply|response)$/, /^(ج|a)$/],
  },
  requiredFields: ['question', 'answer'],
  listDefaultFields(rows) {
    const countQuestions = (index: number): number =>
      rows.filter((cells) => /[?؟]$/.test(String(cells[index]).trim())).length;
    return countQuestions(0) === 0 && countQuestions(1) > rows.length / 2
      ? ['answer', 'question']
      : ['question', 'answer'];
  },
  parseRow: (getCell) => ({
    question: parseText(faqTextSchema.shape.question, getCell('question'), 'question_missing'),
    answer: parseText(faqTextSchema.shape.answer, getCell('answer'), 'answer_missing'),
  }),
  getKey: ({ question }) => normalizeText(question).replace(/[ ?؟.!]+$/, ''),
  samples: { shop: SAMPLES, clinic: SAMPLES },
};
