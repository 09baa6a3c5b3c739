import type { Unit } from './lexeme';
import { getAddedFraction, parseNumber } from './parse-number';
import { getLexeme, type Span, type Token } from './tokenize';
import { PERCENT } from './unit-words';

/** Folded number words that are also "lady" and "water", or stand for "many". */
const AMBIGUOUS_NUMBER_WORD = /^(ست|ميه|ميت|الف|الاف|مليون|ملايين|صفر|k)$/;
/** An unlisted word that has no article, and either no conjunction or preposition, or a counted noun's ending. */
const POSSIBLE_NOUN = /^(?!ال|[وبل])[ء-يa-z]{3}|^(?![وب]?ال|لل|و)[ء-ي]{3,}ات?$/;

export interface AmountMention extends Span {
  type: 'amount';
  values: number[];
  /** `noun` is an unlisted counted noun; `label` is a number that identifies, such as a floor. */
  unit: Unit | 'noun' | 'label' | 'none';
  /** False when the words may not be meant as a number: "واحد من", "خدمة ثانية". */
  isStated: boolean;
}

function getUnitAfterNumber(token: Token | undefined): Unit | undefined {
  // "65 للكيلو" and "65 والعلبة" do not count kilos or boxes.
  if (!token || token.hasConjunction || token.preposition || token.hasArticle) return undefined;
  return getLexeme(token, 'unit')?.unit;
}

/** Symbols and codes may precede the number: "$40", "SAR 40", "%20". */
function getUnitBeforeNumber(token: Token | undefined): Unit | undefined {
  const lexeme = getLexeme(token, 'unit');
  if (!token || !lexeme || (/^[ء-ي]/.test(token.stem) && !lexeme.isAbbreviation)) return undefined;
  return lexeme.unit.kind === 'currency' || lexeme.unit.kind === 'percentage' ? lexeme.unit : undefined;
}

/** Adds what follows the unit: "ساعة ونصف", "ساعتين إلا ربع", "12 ديناراً و500 فلس". */
function addRemainder(tokens: Token[], mention: AmountMention, unit: Unit): AmountMention {
  const extendMention = (addend: number, end: number): AmountMention => ({
    ...mention,
    end,
    values: mention.values.map((value) => value + addend),
    isStated: true,
  });
  const { end } = mention;
  const addedFraction = getAddedFraction(tokens, end);
  // In "65 ريالاً والنصف 35" the half is another item.
  if (addedFraction && !tokens[end]?.hasArticle) return extendMention(addedFraction, end + 1);
  const subtractedFraction = getLexeme(tokens[end], 'minus') && getLexeme(tokens[end + 1], 'fraction');
  if (subtractedFraction) return extendMention(-subtractedFraction.value, end + 2);
  const number = tokens[end]?.hasConjunction ? parseNumber(tokens, end) : undefined;
  const smallerUnit = number && getUnitAfterNumber(tokens[number.end]);
  if (!number || smallerUnit?.baseUnit !== unit.baseUnit || smallerUnit.factor >= unit.factor) return mention;
  const addend = (number.value * smallerUnit.factor) / unit.factor;
  return addend < 1 ? extendMention(addend, number.end + 1) : mention;
}

/** Parses a unit whose form states the number: "يومين", "خلال ساعة", "جلسة واحدة". */
function parseInflectedUnit(tokens: Token[], start: number): AmountMention | undefined {
  const [previousToken, token, nextToken] = [tokens[start - 1], tokens[start], tokens[start + 1]];
  const { unit, count } = getLexeme(token, 'unit') ?? {};
  if (!token || !unit || !count || unit.kind === 'percentage') return undefined;
  const isDuration = unit.kind === 'duration';
  // "اليوم" is today, "هاليومين" is these days, and "عام 2014" is a date.
  const precedesNumeral = getLexeme(nextToken, 'numeral') && !nextToken?.hasConjunction && !nextToken?.preposition;
  if (isDuration && (token.hasArticle || (count === 1 && precedesNumeral))) return undefined;
  const isCountRepeated = getLexeme(nextToken, 'cardinal')?.value === count && !nextToken?.hasConjunction;
  const hasCue = token.preposition === 'ب' || getLexeme(previousToken, 'durationCue') || getLexeme(previousToken, 'to');
  // A predicate needs no cue: "مدة الشحن أسبوع".
  const isPredicate = /^و?ال/.test(previousToken?.stem ?? '') && !/^[ء-ي]/.test(nextToken?.stem ?? '');
  // Before a definite noun the unit is a date: "قبل يوم الزفاف".
  const isStatedDuration = isDuration && Boolean(hasCue || isPredicate) && !/^(ال|رمضان)/.test(nextToken?.stem ?? '');
  const isStatedPrice = unit.kind === 'currency' && token.preposition === 'ب';
  const isStated = !token.hasArticle && (count > 1 || isCountRepeated || isStatedDuration || isStatedPrice);
  const end = start + 1 + Number(isCountRepeated);
  return addRemainder(tokens, { type: 'amount', start, end, values: [count], unit, isStated }, unit);
}

/** An ordinal is a fact as a label ("الطابق الثالث") or as an hour ("من التاسعة"). */
function parseOrdinal(tokens: Token[], start: number): AmountMention | undefined {
  const [previousToken, token] = [tokens[start - 1], tokens[start]];
  const ordinal = getLexeme(token, 'ordinal');
  if (!token || !ordinal) return undefined;
  const isInRange = getLexeme(previousToken, 'from') ?? getLexeme(previousToken, 'to');
  // After a feminine noun the ordinal is its adjective: "الجلسة الثالثة".
  const isStandalone = ordinal.value > 2 && !token.hasConjunction && /[ء-نوي]$/.test(previousToken?.stem ?? '');
  const isHour = token.hasArticle && /ه( |$)/.test(token.stem) && (isInRange ?? isStandalone);
  const fraction = getAddedFraction(tokens, start + 1);
  return {
    type: 'amount',
    start,
    end: start + (fraction ? 2 : 1),
    values: [ordinal.value + (fraction ?? 0)],
    unit: isHour ? 'none' : 'label',
    isStated: Boolean(isHour || getLexeme(previousToken, 'label')),
  };
}

function parseCountedAmount(tokens: Token[], start: number): AmountMention | undefined {
  const leadingUnit = getUnitBeforeNumber(tokens[start]);
  const numberIndex = start + Number(leadingUnit !== undefined);
  const token = tokens[numberIndex];
  const number = parseNumber(tokens, numberIndex);
  if (!token || !number) return undefined;
  const isSingleToken = number.end === numberIndex + 1;
  const numeral = getLexeme(token, 'numeral');
  const values = numeral && isSingleToken ? numeral.values : [number.value];
  const mention = { type: 'amount', start, end: number.end, values, isStated: true } as const;
  if (leadingUnit) return { ...mention, unit: leadingUnit };
  const nextToken = tokens[number.end];
  const unit = getUnitAfterNumber(nextToken);
  if (unit) return addRemainder(tokens, { ...mention, end: number.end + 1, unit }, unit);
  if (number.value < 1 && getLexeme(nextToken, 'total')) {
    return { ...mention, values: [number.value * 100], unit: PERCENT };
  }
  if (getLexeme(tokens[start - 1], 'label')) return { ...mention, unit: 'label' };

  const precedesWord = nextToken !== undefined && !nextToken.entry && /^[ء-يa-z]/.test(nextToken.stem);
  const mayBeIdiom =
    number.value <= 2 ||
    token.hasArticle ||
    (AMBIGUOUS_NUMBER_WORD.test(token.stem) && (precedesWord || number.value < 100));
  const precedesNoun = precedesWord && POSSIBLE_NOUN.test(nextToken.stem) && token.preposition !== 'ب';
  return {
    ...mention,
    unit: precedesNoun ? 'noun' : 'none',
    isStated: Boolean(numeral) || !isSingleToken || !mayBeIdiom,
  };
}

export function parseAmount(tokens: Token[], start: number): AmountMention | undefined {
  return parseCountedAmount(tokens, start) ?? parseInflectedUnit(tokens, start) ?? parseOrdinal(tokens, start);
}
