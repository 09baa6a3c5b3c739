import { normalizeText, type DraftRequest, type LocalDate } from '@tafaddal/domain';
import { createPhraseReader, type PhraseReader } from './staff-request/phrase-reader';
import { takePeriod, takeTime } from './staff-request/take-schedule';

const REQUEST = 'ابغي|ابغا|ابي|بدي|اريد|عايز|اطلب|احجز(?:و|وا)?(?:لي)?|book|order';
const QUESTION = 'اعرف|اسال|ب?كم|قديش|سعر|هل|الغي|اغير|ااجل|my order';
const APPOINTMENT = 'موعد|appointment';
const QUANTITY = '(?:و ?)?(?:(\\d+|نصف?|ربع) )?(?:(كيلو|علبه|علب|حبه|حبات) )?';
const FRACTIONS: Record<string, number> = { نص: 0.5, نصف: 0.5, ربع: 0.25 };

type CatalogEntry = { id: string; name?: string };

/** A whole name is matched before a first word, which stands for the first item that starts with it. */
function takeItems(reader: PhraseReader, catalog: CatalogEntry[]): DraftRequest['items'] {
  const text = reader.getRemainingText();
  const items = [Infinity, 1].flatMap((wordCount) =>
    catalog.flatMap(({ id, name = '' }) => {
      const words = normalizeText(name)
        .match(/\p{L}+/gu)
        ?.slice(0, wordCount);
      const match = words && reader.takePhrase(`${QUANTITY}(?:ال)?${words.join(' ')}`);
      if (!match) return [];
      const [amount, unit] = match;
      return {
        id,
        qty: amount ? (FRACTIONS[amount] ?? Number(amount)) : Number(Boolean(unit)),
        index: text.indexOf(words.join(' ')),
      };
    }),
  );
  return items.sort((first, second) => first.index - second.index).map(({ id, qty }) => ({ id, qty }));
}

/** The order or appointment that `message` asks for, or `currentDraft` with its changes. Null for any other message. */
export function parseDraftRequest(
  message: string,
  { catalog, today, currentDraft }: { catalog: CatalogEntry[]; today: LocalDate; currentDraft?: DraftRequest },
): DraftRequest | null {
  const reader = createPhraseReader(message);
  if (reader.hasPhrase(QUESTION) || !(currentDraft ?? reader.hasPhrase(REQUEST))) return null;
  const items = takeItems(reader, catalog);
  const isAppointment = reader.hasPhrase(APPOINTMENT);
  const { date } = takePeriod(reader, today);
  const time = takeTime(reader);
  const fulfillment = reader.takeKey({ delivery: '(?:ال)?توصيل|delivery', pickup: 'استلام|pickup' });
  const isChange = currentDraft && (date ?? time ?? fulfillment);
  if (items.length === 0 && !isAppointment && !isChange) return null;
  return {
    items: [...new Map([...(currentDraft?.items ?? []), ...items].map((item) => [item.id, item])).values()],
    date: date ?? currentDraft?.date ?? (isAppointment ? today : ''),
    time: time ?? currentDraft?.time ?? '',
    fulfillment: fulfillment ?? currentDraft?.fulfillment ?? 'unknown',
  };
}
