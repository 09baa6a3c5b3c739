import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const CELL_PROPS = { dataSet: { listCell: '' } };

/** The cell that holds the focus stays, because a moved element loses it. */
function sortCells(container: HTMLElement): void {
  const cells = [...container.children] as HTMLElement[];
  const sortedCells = [...cells].sort((first, second) => first.offsetTop - second.offsetTop);
  if (sortedCells.every((cell, index) => cell === cells[index])) return;
  const anchorIndex = Math.max(
    0,
    sortedCells.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sortedCells[anchorIndex]?.before(...sortedCells.slice(0, anchorIndex));
  sortedCells[anchorIndex]?.after(...sortedCells.slice(anchorIndex + 1));
}

// Tab follows the DOM order, and FlashList positions its recycled cells absolutely, in any order.
document.addEventListener(
  'keydown',
  ({ key }) => {
    if (key !== 'Tab') return;
    const containers = Array.from(document.querySelectorAll('[data-list-cell]'), (cell) => cell.parentElement);
    for (const container of new Set(containers)) if (container) sortCells(container);
  },
  { capture: true },
);

export function ListCell(props: ViewProps): ReactNode {
  return <View {...props} {...CELL_PROPS} />;
}
