import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { PagedResult } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

interface CustomerRecordsSectionProps<Item> {
  title: string;
  emptyMessage: string;
  query: PagedResult<Item>;
  /** Returns an element with a `key`. */
  renderItem: (item: Item) => ReactNode;
}

export function CustomerRecordsSection<Item>({
  title,
  emptyMessage,
  query,
  renderItem,
}: CustomerRecordsSectionProps<Item>): ReactNode {
  const { t } = useTranslation('customers');
  return (
    <Section title={title}>
      <QueryState query={query}>
        {(items) =>
          items.length === 0 ? (
            <Text variant="secondary" color="textMuted">
              {emptyMessage}
            </Text>
          ) : (
            items.map(renderItem)
          )
        }
      </QueryState>
      {query.hasMore && <Button variant="text" size="compact" label={t('showOlder')} onPress={query.loadMore} />}
    </Section>
  );
}
