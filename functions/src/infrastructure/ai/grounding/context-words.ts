import { combineTerms, type TermList } from '@server/infrastructure/lexicon/lexicon';
import type { Vocabulary } from './lexeme';

/** Indexed by day, starting on Sunday. */
const WEEKDAY_NAMES: [names: TermList, ambiguousNames: TermList][] = [
  ['الأحد sunday sundays dimanche', 'أحد الحد sun'],
  ['الاثنين التنين لتنين يوم_اثنين كل_اثنين monday mondays lundi', 'mon'],
  ['الثلاثاء يوم_ثلاثاء كل_ثلاثاء tuesday tuesdays mardi', 'التلات التلاتة tue tues'],
  ['الأربعاء لاربعا يوم_أربعاء كل_أربعاء wednesday wednesdays mercredi', 'الأربع الأربعة لاربع الربوع wed'],
  ['خميس thursday thursdays jeudi', 'thu thur thurs'],
  ['الجمعة friday fridays vendredi', 'جمعة fri'],
  ['سبت saturday saturdays samedi', 'sat'],
];

export function listCalendarWords(): Vocabulary {
  return [
    ...WEEKDAY_NAMES.flatMap(([names, ambiguousNames], day): Vocabulary => [
      [
        { type: 'weekday', day, isAmbiguous: false },
        `${names} ${combineTerms('يوم_ يومي_ أيام_ نهار_ كل_', `${names} ${ambiguousNames}`)}`,
      ],
      [{ type: 'weekday', day, isAmbiguous: true }, ambiguousNames],
    ]),
    [
      { type: 'everyDay' },
      `يوميا كل_يوم كل_الأيام جميع_الأيام ${combineTerms('طوال_ طول_ طيلة_ كل_ جميع_ مدار_', 'الأسبوع أيام_الأسبوع')}
      daily everyday every_day all_week 7_days_a_week seven_days_a_week 7_أيام_في_الأسبوع`,
    ],
    [{ type: 'alwaysOpen' }, 'مدار_الساعة 24/7 24/24 around_the_clock'],
    [{ type: 'period', period: 'morning' }, 'صباحا صباح صبح الصبح في_الصباح ص فجرا فجر قبل_الظهر am in_the_morning'],
    [
      { type: 'period', period: 'noon' },
      'ظهرا ظهر بعد_الظهر ظهيرة زوالا بعد_الزوال عصرا عصر بعد_العصر noon midday in_the_afternoon',
    ],
    [{ type: 'period', period: 'evening' }, 'مساء مساءا في_المساء م المغرب العشاء عشية pm in_the_evening'],
    [{ type: 'period', period: 'night' }, 'ليلا ليل في_الليل بعد_منتصف_الليل بعد_نص_الليل بعد_نصف_الليل at_night'],
    [{ type: 'period', period: 'midnight' }, 'منتصف_الليل نص_الليل نصف_الليل midnight'],
    [{ type: 'hourLabel' }, 'الساعة في_تمام'],
  ];
}

export function listFunctionWords(): Vocabulary {
  return [
    [
      { type: 'label' },
      'رقم طابق الدور مبنى عمارة مكتب شقة شارع مخرج بوابة منذ_عام منذ_سنة floor building office street since',
    ],
    [
      { type: 'durationCue' },
      `خلال غضون ظرف مدة مدته مدتها بعد قبل حوالي نحو ضمان كفالة ${combineTerms('ي ت بي بت', 'ستغرق أخذ حتاج')}`,
    ],
    [{ type: 'from' }, 'من from'],
    [{ type: 'to' }, 'إلى حتى لغاية لحد لين الين ل لل - to till until through thru'],
    [{ type: 'between' }, 'بين between'],
    [{ type: 'or' }, 'أو or'],
    [{ type: 'minus' }, 'إلا'],
    [{ type: 'total' }, 'مبلغ سعر قيمة الثمن تكلفة فاتورة price amount'],
    [
      { type: 'neutral' },
      `في على عن مع عند ما لا ثم أما إذا كل يا فقط بس تقريبا حسب شامل شاملة شاملا حاليا غير دون
      only each per are is plus if for on in at with except including`,
    ],
    [
      { type: 'neutral' },
      `${combineTerms('ألف_ مية_ ميت_ مليون_ مية_ألف_ ألف_ألف_', 'شكر مبروك سلامة هلا أهلا مرحبا مرحب عافية صحة خير تحية وردة فل هنا لا_بأس الحمد')}
      مية_مية عشرة_على_عشرة دفعة_واحدة كلمة_واحدة كلمتين أيام_الأسبوع أيام_العمل أيام_الدوام يوم_العيد أيام_العيد`,
    ],
  ];
}
