import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type RefAttributes } from 'react';
import { ListCell } from './list-cell';

const DRAW_DISTANCE = 250;
// By default FlashList adds two rows at a time, and lays the page out after each pair.
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };

/** Renders the rows outside the viewport after the first paint, because they are more than half of its work. */
export function VirtualList<Item>(props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>): ReactNode {
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <FlashList
      {...props}
      CellRendererComponent={ListCell}
      overrideProps={OVERRIDE_PROPS}
      drawDistance={drawDistance}
      onLoad={() => setDrawDistance(DRAW_DISTANCE)}
    />
  );
}
