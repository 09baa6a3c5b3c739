import { calculateItemsTotal } from '@tafaddal/domain';
import * as z from 'zod';
import { amountSchema, createListSchema, joinTexts, labelSchema, textSchema } from '../graph/webhook-fields';
import type { InboundContent } from '../inbound-event';

const optionalAmountSchema = amountSchema.optional().catch(undefined);

const itemSchema = z.object({
  product_retailer_id: labelSchema,
  quantity: optionalAmountSchema,
  item_price: optionalAmountSchema,
  currency: labelSchema,
});

type CartItem = z.infer<typeof itemSchema>;

function formatItem({ product_retailer_id: productId, quantity, item_price: unitPrice, currency }: CartItem): string {
  const product = `${quantity ?? '?'} × ${productId}`;
  return unitPrice === undefined ? product : `${product} @ ${unitPrice} ${currency}`.trim();
}

/** A cart has no total if an item lacks its price or quantity, or if the currencies differ. */
function formatTotal(items: CartItem[]): string | undefined {
  const currency = items[0]?.currency;
  const pricedItems = items.flatMap(({ quantity: qty, item_price: unitPrice, currency: itemCurrency }) =>
    qty !== undefined && unitPrice !== undefined && itemCurrency === currency ? { qty, unitPrice } : [],
  );
  if (currency === undefined || pricedItems.length < items.length) return undefined;
  return `= ${calculateItemsTotal(pricedItems, currency)} ${currency}`.trim();
}

export const cartSchema = z
  .object({ text: textSchema, product_items: createListSchema(itemSchema) })
  .transform(({ text, product_items: items }): InboundContent => ({
    contentType: 'order',
    text: joinTexts([text, ...items.map(formatItem), formatTotal(items)]),
  }));
