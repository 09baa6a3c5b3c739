import { parseAmount, type AmountMention } from './amounts';
import type { Fact } from './fact';
import { listReadings, narrowRange, parseTime, type TimeMention } from './times';
import { getLexeme, isRange, type Token } from './tokenize';

type Mention = AmountMention | TimeMention;

function formatKeys(prefix: string, values: number[]): string[] {
  return values.map((value) => `${prefix}:${Number(value.toFixed(4))}`);
}

function formatTimeKeys(readings: number[]): string[] {
  return readings.map((hours) => `time:${Math.round(hours * 60)}`);
}

/** `number:` is provided by every amount, `unitless:` by one without a unit, and `count:` by any counted noun. */
function listAmountKeys({ values, unit }: AmountMention): [providedKeys: string[], acceptedKeys: string[]] {
  const listKeys = (...prefixes: string[]): string[] => prefixes.flatMap((prefix) => formatKeys(prefix, values));
  if (unit === 'label') return [listKeys('number', 'label'), listKeys('label', 'unitless', 'noun')];
  if (unit === 'noun') return [listKeys('number', 'count', 'noun'), listKeys('count', 'unitless', 'label')];
  if (unit === 'none') {
    const timeKeys = formatTimeKeys(values.filter((value) => value <= 24).flatMap((value) => listReadings(value)));
    return [
      [...listKeys('number', 'unitless'), ...timeKeys],
      [...listKeys('number'), ...timeKeys],
    ];
  }
  const unitKeys = formatKeys(
    unit.baseUnit,
    values.map((value) => value * unit.factor),
  );
  if (unit.kind === 'count') {
    return [
      [...unitKeys, ...listKeys('number', 'count')],
      [...unitKeys, ...listKeys('unitless', 'noun')],
    ];
  }
  return [
    [...unitKeys, ...listKeys('number')],
    unit.kind === 'percentage' ? unitKeys : [...unitKeys, ...listKeys('unitless')],
  ];
}

function createFact(mention: Mention): Fact {
  if (mention.type === 'time') return createTimeFact(mention, mention.readings);
  const [providedKeys, acceptedKeys] = listAmountKeys(mention);
  return { providedKeys, acceptedKeys: mention.isStated ? acceptedKeys : null };
}

function createTimeFact({ readings }: TimeMention, plausibleReadings: number[]): Fact {
  return { providedKeys: formatTimeKeys(plausibleReadings), acceptedKeys: formatTimeKeys(readings) };
}

function convertToTime(tokens: Token[], mention: Mention): TimeMention | undefined {
  if (mention.type === 'time') return mention;
  const value = getLexeme(tokens[mention.start], 'numeral')?.hours ?? mention.values[0];
  if (typeof mention.unit === 'object' || value === undefined || value > 24) return undefined;
  return { type: 'time', start: mention.start, end: mention.end, value, readings: listReadings(value) };
}

/** A range is a range of times if either end is a time, or if it descends, as "9 to 5" does. */
function createTimeRangeFacts(tokens: Token[], first: Mention, second: Mention): Fact[] | undefined {
  const open = convertToTime(tokens, first);
  const close = convertToTime(tokens, second);
  if (!open || !close) return undefined;
  if (first.type === 'amount' && second.type === 'amount' && (open.value < close.value || open.value >= 13)) {
    return undefined;
  }
  const [openReadings, closeReadings] = narrowRange(open, close);
  return [createTimeFact(open, openReadings), createTimeFact(close, closeReadings)];
}

/** Both ends take the unit that one of them names: "من 25 إلى 40 ديناراً", "يومين أو ثلاثة". */
function createAmountRangeFacts(first: Mention, second: Mention): Fact[] | undefined {
  if (first.type === 'time' || second.type === 'time') return undefined;
  const sharedUnit = [second.unit, first.unit].find((unit) => typeof unit === 'object');
  return [first, second].map((mention) =>
    createFact({
      ...mention,
      unit: typeof mention.unit === 'object' ? mention.unit : (sharedUnit ?? 'none'),
      isStated: mention.isStated || (typeof mention.unit !== 'object' && (first.isStated || second.isStated)),
    }),
  );
}

function createPairFacts(tokens: Token[], first: Mention, second: Mention): Fact[] | undefined {
  const isSeparated = second.start === first.end + 1;
  if (isSeparated && getLexeme(tokens[first.end], 'or')) return createAmountRangeFacts(first, second);
  if (!isRange(tokens, first, second)) return undefined;
  const timeFacts = createTimeRangeFacts(tokens, first, second);
  if (timeFacts || first.type === 'time' || second.type === 'time') return timeFacts;
  // A range of amounts ascends; "90 لـ6 أشخاص" is a price for six people.
  return Math.min(...first.values) < Math.max(...second.values) ? createAmountRangeFacts(first, second) : undefined;
}

function parseMentions(tokens: Token[]): Mention[] {
  const mentions: Mention[] = [];
  for (let index = 0; index < tokens.length;) {
    const mention = parseTime(tokens, index) ?? parseAmount(tokens, index);
    if (mention) mentions.push(mention);
    index = mention?.end ?? index + 1;
  }
  return mentions;
}

/** Extracts prices, percentages, durations, measures, counts and times of day. */
export function extractNumberFacts(tokens: Token[]): Fact[] {
  const mentions = parseMentions(tokens);
  let pairedMention: Mention | undefined;
  return mentions.flatMap((mention, index) => {
    if (mention === pairedMention) return [];
    const nextMention = mentions[index + 1];
    const pairFacts = nextMention && createPairFacts(tokens, mention, nextMention);
    if (pairFacts) pairedMention = nextMention;
    return pairFacts ?? [createFact(mention)];
  });
}
