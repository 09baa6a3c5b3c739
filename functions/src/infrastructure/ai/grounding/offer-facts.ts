import { combineTerms, createLexicon, foldSpelling } from '@server/infrastructure/lexicon/lexicon';
import { matchTerms } from '@server/infrastructure/lexicon/match-terms';
import { createExactFact, type Fact } from './fact';

const FREE_KEY = 'offer:free';
const DISCOUNT_KEY = 'offer:discount';

const FEE_WORDS = combineTerms('- أي_', 'رسوم تكلفة تكاليف مقابل مصاريف أجور فلوس');

/** A term with a null `acceptedKeys` has other meanings too: it supports an offer in a source but claims none. */
const findOfferFact = createLexicon<Fact>(() => [
  [{ providedKeys: [], acceptedKeys: null }, combineTerms('بطاقة_ بطاقات_', 'خصم الخصم')],
  [
    createExactFact(FREE_KEY),
    `مجاني مجانية مجانا مجان ببلاش فابور ${combineTerms('دون_ بلا_ من_غير_ لا_ لا_توجد_ لا_يوجد_', FEE_WORDS)}`,
  ],
  [
    { providedKeys: [FREE_KEY], acceptedKeys: null },
    'بلاش هدية على_حسابنا نتحمل free complimentary gratuit gratuite no_charge no_cost no_fee no_fees no_extra',
  ],
  [createExactFact(DISCOUNT_KEY), 'خصم خصما خصومات تخفيض تخفيضا تخفيضات حسم حسما حسومات'],
  [
    { providedKeys: [DISCOUNT_KEY], acceptedKeys: null },
    'عرض عروض يخصم تخصم نخصم مخفض مخفضة كوبون discount discounts discounted deducted %_off sale promo remise',
  ],
]);

/** Extracts the price claims that have no number: that something is free, or that there is a discount. */
export function extractOfferFacts(text: string): Fact[] {
  const words = foldSpelling(text).match(/[ء-ي]+|[a-z]+|\S/g) ?? [];
  return matchTerms(words, findOfferFact).flatMap(({ entry }) => entry ?? []);
}
