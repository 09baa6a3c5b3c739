const ARTICLE = '(?:ال|لل|بال)?';
const PRONOUN = '(?:ه|ها|و|هم)';

export const NOUNS = {
  contact: `(?:phone |mobile )?numbers?|phone|mobile|contact|call|^find|^search|^look up|^ابحث|${ARTICLE}(?:رقم|نمره|نمرت|جوال|هاتف|تلي?فون|موبايل)${PRONOUN}?|بيانات`,
  order: `orders?|ordered|${ARTICLE}(?:طلب|طلبات|طلبيه|طلبيات|طلبت|اوردر|اوردرات)(?:${PRONOUN}|ي|ا|نا)?`,
  appointment: `appointments?|bookings?|schedule|calendar|agenda|visit|${ARTICLE}(?:موعد|مواعيد|مي?عاد|حجز|حجوزات|جدول)(?:${PRONOUN}|ي|ا|نا)?`,
  conversation: `conversations?|chats?|messages?|inbox|wrote|said|say|${ARTICLE}(?:محادثه|محادثت|محادثات|رساله|رسايل|دردشات)(?:${PRONOUN}|ي)?`,
};

export const VERBS = {
  send: `send|tell|text|message|reply|write|notify|inform|(?:ارسل|ابعت|ابعث|راسل|رد|قل|قول|اكتب|بلغ|ابلغ|خبر|اخبر)ي?ل?${PRONOUN}?`,
  book: `book|reserve|^schedule(?! for)|(?:create|add|make|new|set up)(?: an?)?(?: new)? (?:appointment|booking)|احجزي?ل?${PRONOUN}?|^حجز|(?:سجل|اضف|ضيف|اعمل|سوي?|حط) (?:موعدا?|ميعاد|حجز)|موعد جديد`,
  advance: `bring forward|earlier|قدمي?${PRONOUN}?`,
  move: `move|reschedule|postpone|delay|push|shift|(?:انقل|نقل|اجل|حرك|رحل)ي?${PRONOUN}?|اخر${PRONOUN}|تاجيل|اخر الموعد`,
  change: `^deliver|^سلم|^جهز|mark|set|make|change|update|put|(?:خل|خلي|اجعل|غير|حول|حدث|عدل|علم|حط)ي?${PRONOUN}?|تغيير`,
  cancel: `cancel|(?:الغ|الغي|كنسل)${PRONOUN}?|الغاء`,
  unsupported: `don['’]?t|do not|never|delete|remove|refund|create|add|close|assign|invite|لا|(?:احذف|امسح|انشي|اضف|اغلق|سكر)${PRONOUN}?`,
};

export const ORDER_STATUS_WORDS = {
  delivered: `deliver(?:ed)?|سلم|completed?|done|picked up|تم (?:ال)?(?:تسليم|توصيل)${PRONOUN}?|${ARTICLE}(?:مسلم|مكتمل)ه?|اتسلم|تسلم`,
  preparing: `preparing|being prepared|in progress|in preparation|(?:قيد |جاري |تحت )?${ARTICLE}(?:تحضير|تجهيز)`,
  ready: `ready|جهز|(?:ال|ل|ك)?جاهز[ها]?`,
  cancelled: `cancell?ed|${ARTICLE}(?:ملغيه?|ملغاه)`,
  new: `new|${ARTICLE}جديد[ها]?`,
  open: `pending|outstanding|active|open(?= orders|$)|${ARTICLE}(?:معلقه|مفتوحه|حاليه)`,
};

export const PAYMENT_WORDS = {
  unpaid: `unpaid|(?:not|hasn['’]?t|haven['’]?t) paid(?: yet)?|owes?|(?:ما|لم) ي?(?:دفع|سدد)(?:ت|وا)?|(?:ال)?غير ${ARTICLE}مدفوعه?`,
  paid: `paid|دفع|${ARTICLE}مدفوعه?`,
};

export const ORDER_TIMING_WORDS = {
  overdue: `overdue|late|${ARTICLE}متاخره?`,
  placed: `placed|came in|received|وصلت|${ARTICLE}مسجله`,
};

export const APPOINTMENT_STATUS_WORDS = {
  no_show: 'no[ -]shows?|missed|لم يحضر|ما حضر',
  cancelled: ORDER_STATUS_WORDS.cancelled,
  done: `done|completed|finished|${ARTICLE}(?:منتهيه|مكتمله)`,
};

export const CONVERSATION_STATUS_WORDS = {
  waiting: `waiting|waited|wait|pending|unanswered|needs? (?:a )?reply|[يت]نتظر(?:ون|وا|نا|ني)?|${ARTICLE}(?:ب?انتظار|منتظر(?:ه|ين|ون)?|معلقه)|[يم]ستني(?:ه|ين|ن)?|ناطر(?:ه|ين)?`,
  unread: `unread|new|(?:ال)?غير ${ARTICLE}مقروءه|${ARTICLE}جديده`,
  closed: `closed|resolved|${ARTICLE}(?:مغلقه|مقفوله)`,
  bot: `bot|assistant|${ARTICLE}(?:مساعد|بوت)`,
  assigned: `assigned|${ARTICLE}(?:مسنده|مستلمه)`,
  open: `open(?= conv| chat|$)|active|${ARTICLE}مفتوحه`,
};

export const CHANNEL_WORDS = {
  whatsapp: `whatsapp|${ARTICLE}واتس(?: ?اب)?`,
  instagram: `instagram|insta|${ARTICLE}انست(?:ا|ا?[غقج]رام)`,
  messenger: `messenger|facebook|${ARTICLE}(?:ما?سنجر|فيسبوك)`,
  webchat: `web ?chat|website|${ARTICLE}موقع`,
};

export const ONLY_WORDS = {
  latest: '(?:last|latest|most recent|newest)(?! \\S+s(?: |$))|(?:اخر|احدث)(?! ال\\S+(?:ات|يد)(?: |$))|الاخيره?',
  next: 'next(?! appointments)|اقرب|القادم|الجاي|التالي',
};

export const POSITION_WORDS = {
  '1': '(?:first|1st)(?: one)?|الاولي?',
  '2': '(?:second|2nd)(?: one)?|ال[ثت]انيه?',
  '3': '(?:third|3rd)(?: one)?|ال[ثت]ال[ثت]ه?',
};

export const GREETING =
  'hi|hello|hey|thanks|thank you|help|good (?:morning|evening)|what can you do|مرحبا|اهلا|هلا|السلام عليكم|سلام|شكرا|(?:صباح|مساء) الخير|مساعده|ساعدني|تقدر|تستطيع';
export const OWN = 'my|mine|assigned to me|do i have|محادثاتي|مواعيدي|جدولي';
export const CARD_REFERENCE = `it|its|this one|that one|(?:this|that) (?:order|appointment|customer)|him|his|her|she|he|them|their|له|لها|عليه|عليها|(?:رقم|جوال|نمرت|طلب|طلبات|موعد|مواعيد|محادثت|حالت|خلي?|اجعل|غير|حول|انقل|اجل|اخر|قدم|الغي?|ارسل?ل|قول?ل|احجزل)${PRONOUN}`;
export const STAFF_TITLE = `dr|doctor|د|${ARTICLE}(?:دكتوره?|طبيبه?|اخصاييه?)`;
export const SERVICES = `(?:(?:teeth|dental) )?(?:cleaning|whitening|check-?up|check up|filling|consultation|follow-?up|extraction|root canal|braces|x-ray)|(?:تنظيف|تبييض|كشف|فحص|حشوه?|استشاره|مراجعه|متابعه|خلع|تقويم|اشعه|علاج)(?: ${ARTICLE}(?:اسنان|ضرس|عصب|دوري))?`;
export const QUESTION =
  '^(?:is|are|was|has|what|which|who|when|where|how|show|list|find|any|هل|وش|ايش|شو|كم|كام|ما|وين|فين|اين|متي|اعرض)';

/** What remains of a request after its keywords and these words is the customer's name. */
export const FILLER_WORDS = new Set(
  `a about all an and any anyone are as at back belong belongs by can coming could count currently customer customers
  details did do does due employee an human find for forward from get give got has have how i in instead is later latest list long longest look
  many me much named new now of on open our patient patients please recent right search see show so status still tell that the
  then there this time to total try up upcoming us want was we were what whats when where which who whose with would you
  ابغي ابي احد احدث اخر اريد اعرض اعطني الان الحين الزبون الزبونه الساعه العملاء العميل العميله القادمه اللي الي المريض
  المريضه امتي ان اي ايش اين ايه ابحث بدي بتاع جرب حاله حالته حد حق دلوقتي ساعه سمحت شنو شو صاحب صار طيب عايز عدد عرض عطني علي
  عميل عن عند عنده عندها موظف موظفا عندنا عندي فضلك في فين فيه قديش كام كل كم ل لدينا للساعه للعميل للعميله للمريض للمريضه لمده لمن لمين لو لي ما
  ماذا متي مع ممكن من منو مين هات هذا هذه هل هو هي ورني وريني وش وين يا يوجد يوم الرد رد الجايه التي الذي اصبح`.split(
    /\s+/,
  ),
);
