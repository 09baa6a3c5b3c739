import {
  calculateItemTotals,
  compareMetric,
  getOrderCurrency,
  LIMITS,
  roundMoney,
  SOLD_ORDER_STATUSES,
  type CurrencySales,
  type Order,
  type Project,
} from '@tafaddal/domain';
import { AggregateField, type Query } from 'firebase-admin/firestore';
import { ORDERS } from '@server/infrastructure/firestore/collections';
import { readQuery, selectFields, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { assertRecordAccess } from '@server/shared/assert-record-access';
import { filterByPeriod, getPeriods, type Period } from './periods';

const BEST_SELLER_COUNT = 5;

type OrderQuery = Query<Order, Order>;

function querySoldOrders(project: Stored<Project>): OrderQuery {
  return getCollection(project.ref, ORDERS).where('status', 'in', SOLD_ORDER_STATUSES);
}

function listCurrencies({ currency, previousCurrencies = [] }: Project): string[] {
  return [...new Set([currency, ...previousCurrencies])];
}

async function sumTotals(orders: OrderQuery): Promise<number> {
  return (await orders.aggregate({ total: AggregateField.sum('total') }).get()).data().total;
}

async function sumSales(project: Stored<Project>, currency: string, period: Period): Promise<number> {
  const orders = filterByPeriod(querySoldOrders(project), 'createdAt', period);
  const sumCurrency = (code: string): Promise<number> => sumTotals(orders.where('currency', '==', code));
  if (currency !== getOrderCurrency({}, project)) return roundMoney(await sumCurrency(currency), currency);

  // No filter matches the orders that lack `currency`, so their currency has what the others leave.
  const otherCurrencies = listCurrencies(project).filter((code) => code !== currency);
  const sums = await Promise.all([sumTotals(orders), ...otherCurrencies.map(sumCurrency)]);
  return roundMoney(
    sums.reduce((remainder, sum) => remainder - sum),
    currency,
  );
}

async function readCurrencySales(
  project: Stored<Project>,
  currency: string,
  periods: ReturnType<typeof getPeriods>,
): Promise<CurrencySales> {
  const unpaidQuery = querySoldOrders(project)
    .where('currency', '==', currency)
    .where('isUnpaid', '==', true)
    .aggregate({
      paid: AggregateField.sum('paidAmount'),
      total: AggregateField.sum('total'),
      count: AggregateField.count(),
    });
  const [current, previous, unpaid] = await Promise.all([
    sumSales(project, currency, periods.current),
    sumSales(project, currency, periods.previous),
    unpaidQuery.get(),
  ]);
  const { paid, total, count } = unpaid.data();
  return {
    currency,
    sales: compareMetric(current, previous),
    unpaidAmount: roundMoney(total - paid, currency),
    unpaidOrderCount: count,
  };
}

/** Computed from the orders themselves, so an edit, a cancellation or an erasure needs no correction elsewhere. */
export const getSales = defineProcedure('getSales', async ({ input, project, caller, now }) => {
  assertRecordAccess(caller, 'orders');
  const periods = getPeriods(input.periodDays, project.timezone, now);
  const newestOrders = filterByPeriod(querySoldOrders(project), 'createdAt', periods.current)
    .orderBy('createdAt', 'desc')
    .limit(LIMITS.summarizedOrderCount);
  const [orders, currencies] = await Promise.all([
    readQuery(selectFields(newestOrders, ['items'])),
    Promise.all(listCurrencies(project).map((currency) => readCurrencySales(project, currency, periods))),
  ]);
  // The name of an erased item has no letter or digit.
  const namedTotals = calculateItemTotals(orders).filter(({ name }) => /[\p{L}\p{N}]/u.test(name));
  return {
    currencies: currencies.filter(
      ({ currency, sales, unpaidAmount }) =>
        currency === project.currency || sales.current + sales.previous + unpaidAmount > 0,
    ),
    bestSellers: namedTotals.slice(0, BEST_SELLER_COUNT),
    isTruncated: orders.length === LIMITS.summarizedOrderCount,
  };
});
