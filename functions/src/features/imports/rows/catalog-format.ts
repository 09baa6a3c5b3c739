import { getCatalogItemKey, normalizeText, type CatalogItemFields, type ProjectType } from '@tafaddal/domain';
import { catalogItemFieldsSchema } from '@tafaddal/domain/schemas';
import { isStated, parseDurationMin, parseText, parseYesNo, validateCell } from './parse-cells';
import { parsePrice } from './parse-price';
import { RowError } from './row-error';
import type { RowFormat } from './row-format';

const SCHEMAS = catalogItemFieldsSchema.shape;
const TOTAL_ROW_NAME = /^((ال)?(مجموع|اجمالي)( الكلي)?|(grand |sub)?total):?$/;
const STARTS_WITH_NUMBER = /^\s*\p{Nd}/u;

/** The columns that follow the name and the price in each sample. */
const OPTIONAL_FIELDS: Record<ProjectType, (keyof CatalogItemFields)[]> = {
  shop: ['unit', 'soldByWeight', 'available'],
  clinic: ['durationMin', 'available'],
};

export const CATALOG_FORMAT: RowFormat<CatalogItemFields> = {
  titlePatterns: {
    name: [
      /^(اسم( (منتج|صنف|خدمه|سلعه|ماده|علاج))?|((product|item|service) )?name)$/,
      /^(منتج|منتجات|خدمه|خدمات|products?|services?)$/,
      /^(صنف|اصناف|سلعه|ماده|علاج|اجراء|items?|title|treatment|procedure)$/,
      /^(بيان|وصف|description)$/,
    ],
    price: [
      /^((سعر|ثمن|اسعار)( (بيع|وحده|منتج|صنف|خدمه))?|((unit|selling|retail|item) )?prices?)$/,
      /^(?!.*(تكلفه|شراء|جمله|cost|purchase|wholesale))((سعر|ثمن) \D+|\D+ price|price \D+)$/,
      /^(تكلفه|رسوم|مبلغ|قيمه|cost|fees?|amount)$/,
    ],
    unit: [/^(وحده( (بيع|قياس))?|units?( of measure)?|uom)$/, /^(حجم|size)$/],
    soldByWeight: [/^((يباع |بيع )?بالوزن|(sold )?by weight)$/],
    durationMin: [
      /^(مده( (خدمه|جلسه|موعد))?( (بالدقايق|بالدقيقه|دقيقه))?|duration( in)?( mins?| minutes)?|دقايق|minutes)$/,
    ],
    available: [/^((متوفر|متاح)ه?|توفر|اتاحه|(is )?available|availability|in stock)$/],
  },
  requiredFields: ['name', 'price'],
  listDefaultFields(rows, { type }) {
    const countNumbers = (index: number): number =>
      rows.filter((cells) => STARTS_WITH_NUMBER.test(String(cells[index]))).length;
    const isPriceFirst = countNumbers(0) > Math.max(countNumbers(1), rows.length / 2);
    return isPriceFirst ? ['price', 'name', ...OPTIONAL_FIELDS[type]] : ['name', 'price', ...OPTIONAL_FIELDS[type]];
  },
  parseRow(getCell, { currency }) {
    const name = parseText(SCHEMAS.name, getCell('name'), 'name_missing');
    if (TOTAL_ROW_NAME.test(normalizeText(name))) return null;
    const price = validateCell(SCHEMAS.price, parsePrice(getCell('price'), currency), 'price_invalid');
    const row: CatalogItemFields = { name, price };
    if (isStated(getCell('unit'))) {
      // The digits are a second price, or the rest of one that an unquoted comma split.
      if (/^[\p{Nd}.,\s]+$/u.test(String(getCell('unit')))) throw new RowError('price_ambiguous');
      row.unit = parseText(SCHEMAS.unit, getCell('unit'), 'unit_missing');
    }
    if (isStated(getCell('durationMin'))) {
      row.durationMin = validateCell(SCHEMAS.durationMin, parseDurationMin(getCell('durationMin')), 'duration_invalid');
    }
    for (const field of ['soldByWeight', 'available'] as const) {
      if (isStated(getCell(field))) row[field] = parseYesNo(getCell(field));
    }
    return row;
  },
  getKey: getCatalogItemKey,
  samples: {
    shop: {
      ar: [
        ['الاسم', 'السعر', 'الوحدة', 'يباع بالوزن', 'متوفر'],
        ['كنافة ناعمة', 45, 'كيلو', 'نعم', 'نعم'],
        ['معمول بالتمر', 22.5, 'علبة', 'لا', 'نعم'],
      ],
      en: [
        ['Name', 'Price', 'Unit', 'Sold by weight', 'Available'],
        ['Kunafa', 45, 'kg', 'yes', 'yes'],
        ['Date maamoul', 22.5, 'box', 'no', 'yes'],
      ],
    },
    clinic: {
      ar: [
        ['الخدمة', 'السعر', 'المدة بالدقائق', 'متاحة'],
        ['كشفية', 100, 30, 'نعم'],
        ['تنظيف وتلميع', 250, 45, 'نعم'],
      ],
      en: [
        ['Service', 'Price', 'Duration in minutes', 'Available'],
        ['Check-up', 100, 30, 'yes'],
        ['Scale and polish', 250, 45, 'yes'],
      ],
    },
  },
};
