import {
  canReadAllCustomers,
  createQueryTokenSets,
  createSpellingTokenSets,
  matchesCustomerQuery,
  type CustomerMatch,
} from '@tafaddal/domain';
import { FieldPath, Filter } from 'firebase-admin/firestore';
import { CONVERSATIONS, CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { ProjectAuthorization } from '@server/infrastructure/operations/authorize';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { limitToInboxScope } from '@server/shared/inbox-scope';
import { normalizePhone } from './phone';
import { readCustomerConversations } from './require-customer';

/** Also the most values that one `in` filter takes. */
const MAX_RESULT_COUNT = 30;
const MAX_SCANNED_CONVERSATION_COUNT = 500;

type Candidate = Omit<CustomerMatch, 'conversationIds'>;

function selectDistinctCustomers<Item extends Candidate>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()].slice(0, MAX_RESULT_COUNT);
}

/** Equality filters without an order need no composite index: Firestore merges the single-field indexes. */
async function queryByTokens(
  { project }: ProjectAuthorization,
  query: string,
  extraTokenSets: string[][],
): Promise<Candidate[]> {
  const tokenSets = [normalizePhone(query, project.timezone) ?? '', query].flatMap(createQueryTokenSets);
  const results = await Promise.all(
    [...tokenSets, ...extraTokenSets].map((tokens) => {
      const filters = tokens.map((token) => Filter.where(new FieldPath('searchTokens', token), '==', true));
      return readQuery(
        getCollection(project.ref, CUSTOMERS)
          .where(Filter.and(...filters))
          .limit(MAX_RESULT_COUNT),
      );
    }),
  );
  return selectDistinctCustomers(results.flat());
}

async function scanInboxScope(
  { project, caller }: ProjectAuthorization,
  query: string,
  extraTokenSets: string[][],
): Promise<Candidate[]> {
  const conversations = await readQuery(
    limitToInboxScope(getCollection(project.ref, CONVERSATIONS), caller)
      .orderBy('lastMessageAt', 'desc')
      .limit(MAX_SCANNED_CONVERSATION_COUNT),
  );
  return selectDistinctCustomers(
    conversations
      .map(({ customerId, customerName, customerPhone, customerNote, isBlocked }) => ({
        id: customerId,
        name: customerName,
        phone: customerPhone,
        note: customerNote,
        blocked: isBlocked,
      }))
      .filter((candidate) => matchesCustomerQuery(candidate, query, extraTokenSets)),
  );
}

async function addConversationIds(context: ProjectAuthorization, candidates: Candidate[]): Promise<CustomerMatch[]> {
  const conversations = await readCustomerConversations(
    context,
    candidates.map(({ id }) => id),
  );
  return candidates.map(({ id, name, phone, note, blocked }) => ({
    id,
    name,
    phone,
    ...(note && { note }),
    ...(blocked && { blocked }),
    conversationIds: conversations.filter(({ customerId }) => customerId === id).map((conversation) => conversation.id),
  }));
}

/** Up to 30 customers whose name or number matches `query`, within the caller's inbox scope, exact matches first. */
export async function findCustomers(
  context: ProjectAuthorization,
  query: string,
  extraTokenSets: string[][] = [],
): Promise<CustomerMatch[]> {
  const matches = await addConversationIds(context, await queryByTokens(context, query, extraTokenSets));
  if (canReadAllCustomers(context.caller)) return matches;
  // Customers outside the caller's scope may have filled the result and displaced those inside it.
  if (matches.length === MAX_RESULT_COUNT) {
    matches.push(...(await addConversationIds(context, await scanInboxScope(context, query, extraTokenSets))));
  }
  return selectDistinctCustomers(matches.filter(({ conversationIds }) => conversationIds.length > 0));
}

export const searchCustomers = defineProcedure('searchCustomers', async (context) => ({
  customers: await findCustomers(context, context.input.query, createSpellingTokenSets(context.input.query)),
}));
