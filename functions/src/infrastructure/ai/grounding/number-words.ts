import { combineTerms, type TermList } from '@server/infrastructure/lexicon/lexicon';
import type { Vocabulary } from './lexeme';

/** The stems of 3 to 9, from which the teens, tens and hundreds derive. */
const DIGIT_STEMS = ['ثلاث', 'أربع', 'خمس', 'ست', 'سبع', 'ثمان ثماني', 'تسع'];
const CONTRACTED_STEMS = ['تلت تلط ثلا', 'ربع', 'خمس', 'سط س', 'سبع', 'تمن', 'تسع'];
const TEEN_SUFFIXES = '_عشر _عشرة ة_عشر ة_عشرة عشر طعش تعش طعشر تعشر طاش طاشر تاشر تاش طاعش';
const HUNDRED = 'مئة مائة مية ميت ميا';
const ORDINAL_STEMS = ['حادي', 'ثاني', 'ثالث', 'رابع', 'خامس', 'سادس', 'سابع', 'ثامن', 'تاسع', 'عاشر'];
const ENGLISH_CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ENGLISH_ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

function defineNumber(
  type: 'cardinal' | 'scale' | 'fraction' | 'ordinal',
  value: number,
  terms: TermList,
): Vocabulary[0] {
  return [{ type, value }, terms];
}

function deriveCardinals(stems: TermList, index: number): Vocabulary {
  const digit = index + 3;
  const allStems = `${stems} ${CONTRACTED_STEMS[index]}`;
  return [
    defineNumber('cardinal', digit, combineTerms(stems, '- ة ا')),
    defineNumber('cardinal', digit + 10, combineTerms(allStems, TEEN_SUFFIXES)),
    defineNumber('cardinal', digit * 10, combineTerms(stems, 'ون ين')),
    defineNumber('cardinal', digit * 100, combineTerms(allStems, '- _', HUNDRED)),
  ];
}

export function listNumberWords(): Vocabulary {
  return [
    defineNumber('cardinal', 0, 'صفر zero'),
    defineNumber('cardinal', 1, 'واحد واحدة واحدا وحدة إحدى'),
    defineNumber('cardinal', 2, 'اثنان اثنين اثنتان اثنتين ثنين ثنتين جوج زوز'),
    defineNumber('cardinal', 10, 'عشر عشرة عشرا'),
    defineNumber('cardinal', 11, `أحد_عشر إحدى_عشرة ${combineTerms('احد حد ايد هد حض', 'عش عشر اشر اش اعش')}`),
    defineNumber('cardinal', 12, combineTerms('اثنا اثني اثنتا اثنتي', '_عشر _عشرة عشر')),
    defineNumber('cardinal', 12, `${combineTerms('اثن اطن ثن طن', 'عش عشر اشر اش اعش')} درزن دزينة دستة dozen`),
    defineNumber('cardinal', 20, 'عشرون عشرين'),
    defineNumber('cardinal', 100, `${HUNDRED} hundred`),
    defineNumber('cardinal', 200, combineTerms('مئت مائت', 'ان ين ا ي')),
    defineNumber('cardinal', 2000, 'ألفان ألفين ألفي'),
    defineNumber('cardinal', 2_000_000, 'مليونان مليونين مليوني'),
    ...DIGIT_STEMS.flatMap(deriveCardinals),
    ...ENGLISH_CARDINALS.map((word, index) => defineNumber('cardinal', index + 1, word)),
    ...ENGLISH_CARDINALS.map((word, index) => defineNumber('cardinal', (index + 1) * 100, `${word}_hundred`)),
    ...ENGLISH_TENS.map((word, index) => defineNumber('cardinal', (index + 2) * 10, word)),
    defineNumber('scale', 1000, 'ألف ألفا آلاف تلاف تالاف thousand k'),
    defineNumber('scale', 1_000_000, 'مليون مليونا ملايين million'),
    defineNumber('fraction', 1 / 2, 'نصف نص half half_a half_an a_half 1/2'),
    defineNumber('fraction', 1 / 3, 'ثلث 1/3'),
    defineNumber('fraction', 1 / 4, 'ربع ربعا quarter quarter_of_an 1/4'),
    defineNumber('fraction', 3 / 4, `${combineTerms('ثلاثة ثلاث تلت', '_أرباع')} 3/4`),
    defineNumber('ordinal', 1, 'أول أولى الواحدة'),
    defineNumber('ordinal', 11, combineTerms('حادي حادية', '_عشر _عشرة')),
    defineNumber('ordinal', 12, combineTerms('ثاني ثانية', '_عشر _عشرة')),
    ...ORDINAL_STEMS.map((stem, index) => defineNumber('ordinal', index + 1, combineTerms(stem, '- ة'))),
    ...ENGLISH_ORDINALS.map((word, index) => defineNumber('ordinal', index + 1, word)),
  ];
}
