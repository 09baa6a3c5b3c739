import {
  endAt,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import { listenToQuery, type QueryResult, type SnapshotObserver } from './snapshot-listeners';

const LATER_PAGE_SIZE = 75;
const CLOSED_RANGE_LIMIT = 2000;

export interface PagedData<Item> {
  items: Item[];
  hasMore: boolean;
}

interface Page<Item> {
  size: number;
  startCursor?: QueryDocumentSnapshot<Item>;
  /** Set when the next page is opened, which starts after this cursor. */
  endCursor?: QueryDocumentSnapshot<Item>;
  result?: QueryResult<Item>;
  unsubscribe?: Unsubscribe;
}

/**
 * Listens to each page separately, so loading a page reads no earlier one and every loaded row stays live.
 * A page whose documents shift would leave a gap before the next page, so it then switches to a closed cursor range.
 */
export function listenToPages<Item extends { id: string }>(
  source: Query<Item>,
  firstPageSize: number,
  observer: SnapshotObserver<PagedData<Item>>,
): { unsubscribe: Unsubscribe; loadMore: () => void } {
  let lastPage: Page<Item> = { size: firstPageSize };
  const pages = [lastPage];
  let isLoadMoreDeferred = false;

  function publishItems(): void {
    const itemsById = new Map<string, Item>();
    // A document that moves between pages is briefly in both; the earlier page has its new position.
    for (const item of pages.flatMap((page) => page.result?.items ?? [])) {
      if (!itemsById.has(item.id)) itemsById.set(item.id, item);
    }
    const hasMore = !lastPage.result || lastPage.result.items.length === lastPage.size;
    observer.onData({ items: [...itemsById.values()], hasMore });
  }

  function listenToPage(page: Page<Item>): void {
    const { startCursor, endCursor } = page;
    const pageQuery = query(
      source,
      ...(startCursor ? [startAfter(startCursor)] : []),
      ...(endCursor ? [endAt(endCursor), limit(CLOSED_RANGE_LIMIT)] : [limit(page.size)]),
    );
    page.unsubscribe?.();
    page.unsubscribe = listenToQuery(pageQuery, {
      ...observer,
      onData(result) {
        const hasShifted = !endCursor && page.endCursor && page.endCursor.id !== result.lastDocument?.id;
        if (hasShifted) return listenToPage(page);
        page.result = result;
        publishItems();
        if (isLoadMoreDeferred) loadMore();
      },
    });
  }

  function loadMore(): void {
    // A list can reach the end of its cached rows before the first result, and then does not call this again.
    isLoadMoreDeferred = !pages[0]?.result;
    if (lastPage.result?.items.length !== lastPage.size) return;
    lastPage.endCursor = lastPage.result.lastDocument;
    lastPage = { size: LATER_PAGE_SIZE, startCursor: lastPage.endCursor };
    pages.push(lastPage);
    listenToPage(lastPage);
  }

  listenToPage(lastPage);
  return { loadMore, unsubscribe: () => pages.forEach((page) => page.unsubscribe?.()) };
}
