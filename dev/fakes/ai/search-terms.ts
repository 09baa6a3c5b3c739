import { normalizeText } from '@tafaddal/domain';

const splitWords = (text: string): string[] => normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function stemWord(word: string): string {
  const stem = word.replace(/^(?:[وبف]?ال|لل)(?=..)/, '');
  return stem.replace(/(?<=...)(?:كم|كو|ون|وا|ات|ها|نا|ه|s)$/, '');
}

const STOP_WORDS = new Set(
  splitWords(`هل ما ماذا هو هي من في على الى عن مع او و يا لو انا انت انتم انتو هذا هذه شو ايش وش ايه شنو كيف ممكن يمكن
    طيب سمحت سمحتو فضلك عند عندكم عندكو لديكم فيه يوجد توجد اريد ابي ابغى بدي عايز اعرف اسال اليوم الان
    a an the is are do does you your i we can could what whats how of to in on at for and it please have me tell`),
);

const GREETING_WORDS = new Set(
  splitWords(`السلام سلام عليكم ورحمة الله وبركاته مرحبا هلا اهلا وسهلا صباح مساء الخير النور شكرا جزيلا مشكور يعطيك
    يعطيكم العافية تمام hi hello hey thanks thank good morning evening salam`),
);

/** Words that a language model would treat as one topic, across dialects and English. */
const WORDS_BY_TOPIC = {
  hours: `دوام اوقات ساعات ساعة مواعيد متى امتى ايمتى تفتح يفتح نفتح بتفتح بتفتحو تفتحو فاتحين مفتوح تسكر بتسكر تقفل بتقفل
    تغلق عمل hours open opening close closing when time working`,
  location: 'عنوان موقع مكان اين وين فين يقع تقع address location located where',
  price: 'سعر اسعار بكم كم بكام قديش بقديش شقد تكلفة ثمن رسوم price cost much fee',
  delivery: 'توصيل توصل بتوصل نوصل شحن دليفري delivery deliver shipping ship',
  payment: 'دفع ادفع فيزا بطاقة كاش نقدا pay payment card cash',
  returns: 'استرجاع ارجاع استبدال return exchange',
  insurance: 'تامين insurance',
  phone: 'هاتف رقم تلفون جوال phone number',
};

const TOPICS_BY_STEM = new Map(
  Object.entries(WORDS_BY_TOPIC).flatMap(([topic, words]) => splitWords(words).map((word) => [stemWord(word), topic])),
);

export function hasGreeting(text: string): boolean {
  return splitWords(text).some((word) => GREETING_WORDS.has(word));
}

/** The stems of the content words of `text`, with each known word replaced by its topic. */
export function extractSearchTerms(text: string): Set<string> {
  const contentWords = splitWords(text).filter((word) => !STOP_WORDS.has(word) && !GREETING_WORDS.has(word));
  return new Set(
    contentWords
      .map(stemWord)
      .map((stem) => TOPICS_BY_STEM.get(stem) ?? TOPICS_BY_STEM.get(stem.replace(/^و/, '')) ?? stem),
  );
}
