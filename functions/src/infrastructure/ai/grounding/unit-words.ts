import { combineTerms, type TermList } from '@server/infrastructure/lexicon/lexicon';
import type { Unit, Vocabulary } from './lexeme';

type UnitRow = [baseUnit: string, factor: number, singulars: TermList, otherForms: TermList];

const MINUTES_PER_DAY = 24 * 60;

export const PERCENT: Unit = { kind: 'percentage', baseUnit: 'percent', factor: 1 };

const UNIT_ROWS: [Unit['kind'], UnitRow[]][] = [
  [
    'currency',
    [
      ['riyal', 1, 'ريال', 'ريالات riyal riyals rial rials'],
      ['riyal', 0.01, 'هللة', 'هللات halalas'],
      ['dinar', 1, 'دينار', 'دنانير dinar dinars'],
      ['dinar', 0.001, 'فلس مليم', 'fils'],
      ['dirham', 1, 'درهم', 'دراهم dirham dirhams dh dhs'],
      ['pound', 1, 'جنيه', 'جنيهات pound pounds £'],
      ['piastre', 1, 'قرش', 'قروش piastres'],
      ['lira', 1, 'ليرة', 'ليرات lira liras'],
      ['shekel', 1, 'شيكل شيقل', 'شواكل شواقل shekel shekels ils nis ₪'],
      ['dollar', 1, 'دولار', 'دولارات dollar dollars $'],
      ['euro', 1, 'يورو أورو', 'euro euros eur €'],
      ['ouguiya', 1, 'أوقية', 'mru'],
      ['rupee', 1, 'روبية', 'rupee rupees'],
    ],
  ],
  [PERCENT.kind, [[PERCENT.baseUnit, 1, '%', 'بالمئة بالمائة في_المئة في_المائة فالمية percent per_cent']]],
  [
    'duration',
    [
      ['minute', 1, 'دقيقة minute', 'دقائق minutes min mins'],
      ['minute', 60, 'ساعة hour', 'ساعات سوايع hours hr hrs h'],
      ['minute', MINUTES_PER_DAY, 'يوم day', 'أيام تيام days business_days working_days business_day working_day'],
      ['minute', 7 * MINUTES_PER_DAY, 'أسبوع سيمانة week', 'أسابيع weeks'],
      ['minute', 30 * MINUTES_PER_DAY, 'شهر month', 'أشهر شهور تشهر months'],
      ['minute', 12 * 30 * MINUTES_PER_DAY, 'سنة عام year', 'سنوات سنين أعوام years'],
    ],
  ],
  [
    'measure',
    [
      ['gram', 1, 'غرام جرام gram', 'غرامات جرامات غ غم جم grams g'],
      [
        'gram',
        1000,
        'كيلو كيلوغرام كيلوجرام كيلو_غرام كيلو_جرام kilo kilogram kg',
        'كيلوات كغ كغم كجم kilos kilograms',
      ],
      ['gram', 0.001, 'مليغرام', 'ملغ ملغم مجم mg'],
      ['litre', 1, 'لتر ليتر litre liter', 'لترات litres liters'],
      ['litre', 0.001, 'مليلتر', 'مل ml'],
      ['metre', 1, 'متر metre meter', 'أمتار metres meters'],
      ['metre', 0.01, 'سنتيمتر', 'سم سنتي cm'],
      ['metre', 1000, 'كيلومتر كيلو_متر', 'كيلومترات كم كلم km'],
    ],
  ],
  [
    'count',
    [
      ['person', 1, 'شخص فرد ضيف نفر person guest', 'أشخاص أفراد ضيوف أنفار people persons guests'],
      ['piece', 1, 'قطعة حبة piece', 'قطع حبات pieces pcs'],
      ['box', 1, 'علبة بوكس صندوق كرتون عبوة box', 'علب بوكسات صناديق كراتين عبوات boxes'],
      ['session', 1, 'جلسة زيارة session visit', 'جلسات زيارات sessions visits'],
      ['instalment', 1, 'دفعة قسط', 'دفعات أقساط instalments installments payments'],
      ['point', 1, 'نقطة point', 'نقاط نقط points'],
      ['branch', 1, 'فرع branch', 'فروع أفرع branches'],
      ['table', 1, 'طاولة table', 'طاولات tables'],
      ['letter', 1, 'حرف', 'حروف أحرف letters characters'],
      ['word', 1, 'كلمة', 'كلمات words'],
    ],
  ],
];

const NATIONAL_CURRENCIES: [code: string, baseUnit: string, noun: string, nationality: string, symbols?: TermList][] = [
  ['SAR', 'riyal', 'ريال', 'سعودي', 'رس sr saudi_riyals'],
  ['QAR', 'riyal', 'ريال', 'قطري', 'رق qr'],
  ['OMR', 'riyal', 'ريال', 'عماني', 'رع'],
  ['YER', 'riyal', 'ريال', 'يمني'],
  ['JOD', 'dinar', 'دينار دنانير', 'أردني', 'دأ jd jds'],
  ['KWD', 'dinar', 'دينار دنانير', 'كويتي', 'دك kd'],
  ['BHD', 'dinar', 'دينار دنانير', 'بحريني', 'دب bd'],
  ['IQD', 'dinar', 'دينار دنانير', 'عراقي', 'دع'],
  ['LYD', 'dinar', 'دينار دنانير', 'ليبي', 'دل'],
  ['TND', 'dinar', 'دينار دنانير', 'تونسي', 'دت dt'],
  ['DZD', 'dinar', 'دينار دنانير', 'جزائري', 'دج da'],
  ['AED', 'dirham', 'درهم دراهم', 'إماراتي'],
  ['MAD', 'dirham', 'درهم دراهم', 'مغربي', 'دم'],
  ['EGP', 'pound', 'جنيه جنيهات', 'مصري', 'ج le'],
  ['SDG', 'pound', 'جنيه جنيهات', 'سوداني'],
  ['GBP', 'pound', 'جنيه جنيهات', 'إسترليني'],
  ['LBP', 'lira', 'ليرة ليرات', 'لبناني', 'لل'],
  ['SYP', 'lira', 'ليرة ليرات', 'سوري', 'لس'],
  ['TRY', 'lira', 'ليرة ليرات', 'تركي', 'tl ₺'],
  ['USD', 'dollar', 'دولار دولارات', 'أمريكي'],
];

function inflectUnit(kind: Unit['kind'], [baseUnit, factor, singulars, otherForms]: UnitRow): Vocabulary {
  const unit = { kind, baseUnit, factor };
  return [
    [{ type: 'unit', unit, count: 1 }, combineTerms(singulars, '- ا')],
    [{ type: 'unit', unit, count: 2 }, combineTerms(singulars.replaceAll('ة', 'ت'), 'ين ان')],
    [{ type: 'unit', unit }, otherForms],
    // تلت and تمن are 3 and 8 only before a plural; elsewhere they are "a third" and "the price".
    [{ type: 'unit', unit, count: 3 }, combineTerms('تلت_', otherForms)],
    [{ type: 'unit', unit, count: 8 }, combineTerms('تمن_', otherForms)],
  ];
}

export function listUnitWords(): Vocabulary {
  return [
    ...UNIT_ROWS.flatMap(([kind, rows]) => rows.flatMap((row) => inflectUnit(kind, row))),
    ...NATIONAL_CURRENCIES.flatMap(([currencyCode, baseUnit, nouns, nationality, symbols = '']): Vocabulary => {
      const unit: Unit = { kind: 'currency', baseUnit, factor: 1, currencyCode };
      return [
        [{ type: 'unit', unit }, combineTerms(nouns, '_ ا_ _ال', nationality, '- ا ة')],
        [{ type: 'unit', unit, isAbbreviation: true }, `${currencyCode} ${symbols}`],
      ];
    }),
  ];
}
