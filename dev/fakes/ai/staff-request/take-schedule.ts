import { addLocalDays, type LocalDate } from '@tafaddal/domain';
import type { PhraseReader } from './phrase-reader';

const WEEKDAYS = [
  'sun(?:day)?|احد',
  'mon(?:day)?|اثنين|اتنين',
  'tue(?:sday)?|ثلاثاء?|تلات',
  'wed(?:nesday)?|اربعاء?',
  'thu(?:rsday)?|خميس',
  'fri(?:day)?|جمعه',
  'sat(?:urday)?|سبت',
];
const MONTHS = [
  'jan(?:uary)?|يناير',
  'feb(?:ruary)?|فبراير',
  'mar(?:ch)?|مارس',
  'apr(?:il)?|ابريل',
  'may|مايو',
  'june?|يونيو',
  'july?|يوليو',
  'aug(?:ust)?|اغسطس',
  'sep(?:tember)?|سبتمبر',
  'oct(?:ober)?|اكتوبر',
  'nov(?:ember)?|نوفمبر',
  'dec(?:ember)?|ديسمبر',
];
const HOURS = [
  'one|الواحده|وحده|واحده',
  'two|الثانيه|ثنتين|اثنين|اتنين',
  'three|الثالثه|ثلاثه?|تلاته',
  'four|الرابعه|اربعه?',
  'five|الخامسه|خمسه?',
  'six|السادسه|سته?',
  'seven|السابعه|سبعه?',
  'eight|الثامنه|ثمانيه|ثمان|تمانيه',
  'nine|التاسعه|تسعه?',
  'ten|العاشره|عشره?',
  'eleven|الحاديه عشره?|احدعش',
  'twelve|اثنعش|اتناشر',
];
const TOMORROW = 'tomorrow|tmrw|ل?(?:بكر[اه]|باكر|باچر|غدا?|لغد)|الغد';
const DAY_OFFSETS: [string, number][] = [
  [`(?:day after|ل?بعد) (?:${TOMORROW})`, 2],
  [TOMORROW, 1],
  ['today|tonight|(?:ال|لل)(?:يوم|ليله|نهارد[اه])', 0],
  ['yesterday|(?:ال)?امس|امبارح|البارحه?', -1],
];
const WEEK_OFFSETS: [string, number][] = [
  ['next week|(?:ال|لل)اسبوع (?:القادم|الجاي|المقبل)', 7],
  ['last week|الاسبوع (?:الماضي|اللي فات)', -7],
  ['(?:this|the) week|(?:هذا )?ه?الاسبوع', 0],
];
const MORNING = 'am|in the morning|morning|ص|صباحا?|الصبح|الصباح';
const AFTERNOON =
  'pm|(?:in the )?(?:afternoon|evening)|م|مساءا?|المسا|المساء|عصرا|العصر|ظهرا|(?:بعد )?الظهر|المغرب|بالليل|ليلا';
const MINUTES_BY_FRACTION: Record<string, number> = {
  ونص: 30,
  ونصف: 30,
  والنصف: 30,
  وربع: 15,
  والربع: 15,
  وثلث: 20,
  'الا ربع': -15,
};

function takeDay(reader: PhraseReader, today: LocalDate): LocalDate | null {
  const [isoDate] = reader.takePhrase('(\\d{4}-\\d\\d-\\d\\d)') ?? [];
  if (isoDate) return isoDate;
  for (const [index, month] of MONTHS.entries()) {
    const day = '(\\d\\d?)(?:st|nd|rd|th)?';
    const dayOfMonth = reader.takePhrase(`${day} (?:of )?(?:${month})|(?:${month}) ${day}`)?.find(Boolean);
    if (!dayOfMonth) continue;
    const monthAndDay = `${String(index + 1).padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
    const year = Number(today.slice(0, 4));
    return `${`${year}-${monthAndDay}` < addLocalDays(today, -180) ? year + 1 : year}-${monthAndDay}`;
  }
  const dayOffset = DAY_OFFSETS.find(([pattern]) => reader.takePhrase(pattern));
  if (dayOffset) return addLocalDays(today, dayOffset[1]);
  const weekday = WEEKDAYS.findIndex((names) =>
    reader.takePhrase(`(?:next |this |ل?يوم )?(?:ال|لل|(?=[a-z]))(?:${names})(?: القادم| الجاي)?`),
  );
  return weekday < 0 ? null : addLocalDays(today, (weekday - new Date(today).getUTCDay() + 7) % 7 || 7);
}

export function takePeriod(reader: PhraseReader, today: LocalDate): { date: string | null; endDate: string | null } {
  const weekOffset = WEEK_OFFSETS.find(([pattern]) => reader.takePhrase(pattern));
  if (weekOffset) {
    const date = addLocalDays(today, weekOffset[1] - new Date(today).getUTCDay());
    return { date, endDate: addLocalDays(date, 6) };
  }
  if (reader.takePhrase('this month|(?:هذا )?ه?الشهر')) {
    const date = `${today.slice(0, 8)}01`;
    return { date, endDate: addLocalDays(`${addLocalDays(date, 31).slice(0, 8)}01`, -1) };
  }
  return { date: takeDay(reader, today), endDate: null };
}

/** An hour from 1 to 7 without am or pm is in the afternoon. */
export function takeTime(reader: PhraseReader): string | null {
  if (reader.takePhrase('noon|midday')) return '12:00';
  const fractions = Object.keys(MINUTES_BY_FRACTION).join('|');
  const suffix = `(?: o'?clock)?(?: (${fractions}))?(?: ?(?:(${MORNING})|(${AFTERNOON})))?`;
  const match =
    reader.takePhrase(`(?:لل?)?([01]?\\d|2[0-3])(?::([0-5]\\d))?${suffix}`) ??
    reader.takePhrase(`(?:at|to|الي|(?:ال|لل)ساعه) (${HOURS.join('|')})()${suffix}`);
  if (!match) return null;
  const [hourText = '', minuteText, fraction = '', morning, afternoon] = match;
  let hour = Number(hourText);
  if (Number.isNaN(hour)) hour = HOURS.findIndex((names) => new RegExp(`^(?:${names})$`).test(hourText)) + 1;
  if (morning ?? reader.takePhrase(MORNING)) hour %= 12;
  else if ((afternoon ?? reader.takePhrase(AFTERNOON)) || (hour >= 1 && hour <= 7)) hour = (hour % 12) + 12;
  const minute = Number(minuteText ?? 0) + (MINUTES_BY_FRACTION[fraction] ?? 0);
  return new Date(Date.UTC(2000, 0, 1, hour, minute)).toISOString().slice(11, 16);
}

export function takeDurationMin(reader: PhraseReader): number | null {
  const [minutes] = reader.takePhrase('(\\d+)[ -]?(?:min|mins|minutes?|دقيقه|دقايق)') ?? [];
  if (minutes) return Number(minutes);
  const [hours] = reader.takePhrase('(\\d+) ?(?:hours?|ساعات)') ?? [];
  if (hours) return Number(hours) * 60;
  const named = reader.takeKey({
    '15': 'ربع ساعه',
    '30': 'half an hour|نصف? ساعه',
    '60': '(?:an|one) hour|ب?ساعه(?! \\d)',
    '120': 'two hours|ب?ساعتين',
  });
  return named && Number(named);
}
