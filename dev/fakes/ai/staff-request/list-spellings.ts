const ARABIC_NAMES = new Map(
  `abu:أبو ahmad:أحمد ahmed:أحمد ali:علي fares:فارس faris:فارس fatima:فاطمة hala:هلا heba:هبة jamil:جميل khaled:خالد
  khalid:خالد layla:ليلى lina:لينا maha:مها mohammad:محمد mohammed:محمد nadia:نادية noor:نور nour:نور noura:نورة omar:عمر
  rami:رامي rana:رنا salim:سليم samer:سامر sara:سارة sarah:سارة tala:تالا tariq:طارق um:أم walid:وليد yazan:يزن
  yousef:يوسف ziad:زياد`
    .split(/\s+/)
    .map((entry) => entry.split(':') as [string, string]),
);

/** `name`, followed by the Arabic spelling of its words that are common first names. */
export function listSpellings(name: string): string[] {
  const arabicWords = name.split(' ').flatMap((word) => ARABIC_NAMES.get(word.toLowerCase()) ?? []);
  return [name, arabicWords.join(' ')].filter(Boolean);
}
