type ArabicPluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Base}_other` ? `${Base}_${ArabicPluralCategory}` : Key;

/** The keys of `English`, with all six Arabic forms for each plural key. */
export type ArabicTranslations<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string ? string : ArabicTranslations<English[Key]>;
};

/** One sentence for each reason of a feature's error table. */
export type ErrorTranslations<Table> = Record<keyof Table, string>;
