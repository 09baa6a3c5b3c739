import * as z from 'zod';
import type { ChannelCredentials } from '../channel-adapter';
import { createAppSecretProof, type GraphClient } from './graph-client';
import { createListSchema, createOptionalSchema } from './webhook-fields';

const MAX_PAGE_COUNT = 10;

/** Reads the pages of `accountId`'s `edge`, and drops the items that do not match `itemSchema`. */
export async function listEdge<Item>(
  graph: GraphClient,
  credentials: Omit<ChannelCredentials, 'externalId'>,
  edge: string,
  itemSchema: z.ZodType<Item>,
  fields?: string,
): Promise<Item[]> {
  const responseSchema = z.object({
    data: createListSchema(itemSchema),
    paging: createOptionalSchema({ next: z.string(), cursors: z.object({ after: z.string() }) }),
  });
  const query: Record<string, string> = { limit: '100', appsecret_proof: createAppSecretProof(credentials) };
  if (fields) query.fields = fields;
  const items: Item[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = await graph.request(credentials, { path: `${credentials.accountId}/${edge}`, query, responseSchema });
    items.push(...page.data);
    if (!page.paging) break;
    query.after = page.paging.cursors.after;
  }
  return items;
}
