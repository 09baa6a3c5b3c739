import { MAX_CARD_COUNT, rankNameMatch, type CustomerMatch } from '@tafaddal/domain';
import { readCustomerConversations, requireCustomer } from '@server/features/customers/require-customer';
import { findCustomers } from '@server/features/customers/search-customers';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';
import { createContactCard } from './cards';

const MAX_SPELLING_COUNT = 4;
const MAX_SPELLING_LENGTH = 100;

function getSpellings({ intent }: AssistantRequest): string[] {
  return intent.customerSpellings
    .slice(0, MAX_SPELLING_COUNT)
    .map((spelling) => spelling.slice(0, MAX_SPELLING_LENGTH));
}

/** The customers with exactly the requested name or, if there is none, all that match it. */
async function findNamedCustomers(request: AssistantRequest, typedName: string): Promise<CustomerMatch[]> {
  const { texts, project } = request;
  const spellings = getSpellings(request);
  const results = await Promise.all(spellings.map((spelling) => findCustomers(request, spelling)));
  const matches = [...new Map(results.flat().map((customer) => [customer.id, customer])).values()];
  const exactMatches = matches.filter(({ name }) => spellings.some((text) => rankNameMatch(name, text) === 'exact'));
  const customers = exactMatches.length > 0 ? exactMatches : matches;
  if (customers.length === 0) throw new UnresolvedRequestError(texts.getUnknownCustomer(typedName, project.type));
  if (customers.length > MAX_CARD_COUNT) throw new UnresolvedRequestError(texts.askFullName, { followUp: 'detail' });
  return customers;
}

/** Null unless the cards last shown are all about one customer. */
export async function readContextCustomer(request: AssistantRequest): Promise<CustomerMatch | null> {
  const [id, ...otherIds] = new Set(request.contextRecords.map(({ customerId }) => customerId));
  if (id === undefined || otherIds.length > 0) return null;
  const [{ name, phone }, conversations] = await Promise.all([
    requireCustomer(request, id),
    readCustomerConversations(request, [id]),
  ]);
  return { id, name, phone, conversationIds: conversations.map((conversation) => conversation.id) };
}

/** The customers that the request names, else the one on the cards last shown. Asks if there is neither. */
export async function listCandidateCustomers(request: AssistantRequest): Promise<CustomerMatch[]> {
  const [typedName] = request.intent.customerSpellings;
  if (typedName) return findNamedCustomers(request, typedName);
  const customer = await readContextCustomer(request);
  if (!customer) throw new UnresolvedRequestError(request.texts.askCustomer, { followUp: 'detail' });
  return [customer];
}

/** Asks unless the name, or the member's choice, identifies one of `candidates`. Their records never decide it. */
export function selectCustomer(request: AssistantRequest, candidates: CustomerMatch[]): CustomerMatch {
  const { contextRecords, isCardChosen, texts } = request;
  const spellings = getSpellings(request);
  const shownCandidates = candidates.filter(({ id }) => contextRecords.some(({ customerId }) => customerId === id));
  const [customer] = [candidates, shownCandidates].find(({ length }) => length === 1) ?? [];
  const isChosen = shownCandidates.length === 1 && (isCardChosen || !spellings[0]);
  if (customer && (isChosen || spellings.some((text) => rankNameMatch(customer.name, text) !== 'partial'))) {
    return customer;
  }
  throw new UnresolvedRequestError(candidates.length > 1 ? texts.askCustomerChoice : texts.askSimilarCustomer, {
    cards: candidates.map(createContactCard),
    followUp: 'choice',
  });
}

export async function identifyCustomer(request: AssistantRequest): Promise<CustomerMatch> {
  return selectCustomer(request, await listCandidateCustomers(request));
}
