import { isolateText, type CatalogItem, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Column } from '@/components/ui/stack';
import { useCatalogItemFormatter } from '@/features/catalog/hooks/catalog-item-formatter.hook';
import { useCatalogItems } from '@/features/catalog/hooks/catalog-items.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const MAX_SUGGESTION_COUNT = 8;

interface CatalogSuggestionsProps {
  searchText: string;
  onSelect: (item: WithId<CatalogItem>) => void;
}

/** An unavailable item is suggested only when `searchText` matches it. */
export function CatalogSuggestions({ searchText, onSelect }: CatalogSuggestionsProps): ReactNode {
  const { t } = useTranslation('orders');
  const formatCatalogItem = useCatalogItemFormatter();
  const { data: matches = [] } = useCatalogItems(searchText);
  const items = matches.filter(({ available }) => available || searchText).slice(0, MAX_SUGGESTION_COUNT);
  if (items.length === 0) return null;
  return (
    // ChipRow scrolls through a screen's padding, which is wider than a card's.
    <Column padding="xs">
      <ChipRow label={t('form.suggestions')}>
        {items.map((item) => (
          <Chip
            key={item.id}
            label={`${isolateText(item.name)} · ${formatCatalogItem(item).subtitle}`}
            onPress={() => onSelect(item)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
