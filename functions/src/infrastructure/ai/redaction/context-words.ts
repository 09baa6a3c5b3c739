// Regular expression sources for the words that tell what the number beside them is. They match case-insensitively.

function createAlternation(words: string): string {
  return `(?:${words
    .trim()
    .replace(/\s+/g, '|')
    .replaceAll('_', ' ?')
    .replaceAll('ا', '[اأإآ]')
    .replaceAll('ة', '[ةه]')
    .replaceAll('ي', '[يى]')})`;
}

/** `words` with an attached conjunction, preposition or article, and what may stand between them and the number. */
function createLabel(words: string): string {
  const connector = createAlternation('هو هي على من تبعي حقي مالي بتاعي ديالي is on at of code number');
  return String.raw`(?<!\p{L})[وف]?(?:[بلع]?ال|[بل])?${createAlternation(words)}(?: ${connector}){0,2}[\s:=#\-\p{Cf}]{0,4}`;
}

const CURRENCIES = String.raw`
  ريال ريالات دينار دنانير درهم دراهم جنية ليرة ليرات دولار يورو شيكل اوقية مليم سنتيم فرنك
  ر\.?_(?:[سقع]|ي) د\.?_(?:ا|[كبعتجمل]) ج\.?_م ل\.?_[لس] \$ € £ ﷼
  sar aed kwd qar bhd omr jod jd egp iqd lbp syp tnd dzd mad lyd yer sdg usd eur riyals? dinars? dirhams? dollars? pounds? liras?`;
const MEASURES = `
  كيلو كغ كجم غرام جرام غم جم مل لتر سم متر حبة حبات قطعة قطع علبة علب كرتون كراتين شخص اشخاص صباحا مساء الصبح
  kg kilos? g grams? ml cm pcs pieces? box boxes people am pm`;

export const UNIT = String.raw`${createAlternation(CURRENCIES + MEASURES)}ا?(?!\p{L})`;

export const AMOUNT_LABEL = createLabel(
  `${CURRENCIES} سعر سعرة سعرها اسعار ميزانية ميزانيتي حدود بين مبلغ مقاس مقاسات قياس prices? budget between sizes?`,
);

export const CONTACT_LABEL = createLabel(
  'رقمي رقمنا رقمة رقمها نمرتي جوالي موبايلي هاتفي تلفوني تليفوني واتس واتساب اتصل اتصلوا كلمني my_number my_phone my_mobile call_me whatsapp tel',
);

export const SECRET_LABEL = createLabel(`
  cvv2? cvc2? ccv pin otp passcode password security_code verification_code
  سي_في_في رقم_السري رقم_سري رمز_السري رمز_الامان رمز_التحقق كود_التحقق رمز_التفعيل كود_التفعيل كلمة_السر كلمة_المرور`);
