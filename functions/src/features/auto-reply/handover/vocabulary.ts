// Regular expression sources for text as `normalizeText` returns it. An underscore stands for a space.

function createAlternation(words: string): string {
  return `(?:${words.trim().replace(/\s+/g, '|').replaceAll('_', ' ')})`;
}

/** Courtesies and particles, which do not change a request. */
export const FILLER = createAlternation(`
  (?:لو|اذا)_سمحت(?:ي|وا?|م)? من_فضلكم? رجاءا? الرجاء ارجو(?:كم?)? بليز تكفي عافاك عيشك فدوه عيني الله_(?:يعافيك|يخليك)
  السلام_عليكم مرحبا هلا ضروري حالا فورا بسرعه الان الحين هسه هلق دلوقتي دابا اي شي ان ده هاد ياخي يا_(?:عم|زلمه)
  please pls plz hi hello now an? the i me you to help assistance law_sama[7h]t 3afak [cs]hi`);

export const WANT = createAlternation(`
  [ان]ريد اود ارغب(?:_في)? احتاج(?:_الي)? [ان]بغ[يا] [ان]ب[يا] ودي بغيت بدي بدنا عا[يو]زه? محتاجه? حاب[هب]? نحب رايد خصني
  ممكن هل_يمكنني [اب][قك]در فيني نجم
  want wanna need have(?:_got)? (?:would|id)_like (?:how_)?(?:can|could) how(?:_do)? may let
  b[aei]?dd?[ie] ab(?:gh|8)a 3a[yw]e?za? bghit areed m[ou]mk[ei]n`);

export const TALK = createAlternation(`
  [ان](?:ت?كلم|تحدث|تواصل|ح[كجچ]ي|ه[ضد]ر|رمس|تفاهم) ب?ال(?:تحدث|تكلم|تواصل|حديث) مخاطبه
  (?:talk|speak|chatt?|contact)(?:ing)? [an]t?kall?[ae]m [aen][7h](?:k|ch)[ie] nhder`);

export const TRANSFER = createAlternation(`
  ت?(?:حول|وصل)[وي]?ني تحويلي ا?عطي?ني (?:نادي?|هات|دوز)_?ليا? transfer connect get put_through [7h]aww?elni`);

export const PREPOSITION = createAlternation('مع وي[اه] الي علي? ع لعند to with ma?3a? wya 3al?a?');

export const EMPLOYEE = createAlternation(`
  مو[ظضز]ف[ها]? مس[وي]?وله? مديره? مشرفه? سكرتيره? انسانا? بشر ادمي بني_ادم شخص(?=_حقيقي) خدمه_(?:ال)?(?:عملاء|زباين)
  (?:صاحب|راعي|مول)_المحل
  agent human operator representative manager (?<=(?:real|live)_)person customer_(?:service|support)
  m[ou]?wa(?:zz?|th|dh)af mas2ou?l bani_adam`);

/** Names a person only after a verb of talking or transferring: «أبغى واحد» orders an item. */
export const SOMEONE = createAlternation(`
  ا?حدا? واحد شخص الاداره الاستقبال الريسبشن الدعم someone somebody person reception 7ada? wa7a?d`);

export const QUALIFIER = createAlternation(`
  حقيقي بشري من_(?:الموظفين|الاداره|الفرع|العياده|المحل|الشباب) real live human`);

export const RESPOND = createAlternation(`
  [يت](?:رد|دق|تصل|حكي|تواصل)(?:_(?:علي[اي]?|بي|معي))? [يت](?:ساعد|كلم|جاوب)ني اكلمه`);

export const BOT_REFUSAL = `(?:(?:ما|مش|لا|مو) ?${WANT}ش?|مابي|بلاش|غير|مو?ش|مو|not?) (?:${TALK} ${PREPOSITION} )?(?:ه?ال)?(?:بوت|روبوت?|رد (?:ال)?الي|(?:ro)?bots?)`;
