import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { Text } from './text';
import { useStyles } from './text-table.styles';
import { getLineLimit } from './word-wrap';

interface TextTableProps {
  /** The accessible name. */
  label: string;
  header: string[];
  rows: string[][];
}

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  const styles = useStyles();
  const direction = useDirection();
  const textProps =
    isHeader && ({ variant: 'secondary', weight: 'semibold', color: 'textMuted', hasLimitedScale: true } as const);
  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {cells.map((cell, index) => (
        <View
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          style={index === 0 ? styles.firstCell : styles.cell}
        >
          <Text direction={direction} numberOfLines={isHeader ? getLineLimit(cell, 2) : undefined} {...textProps}>
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A short table, which is not virtualized. Its first column names each row. */
export function TextTable({ label, header, rows }: TextTableProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <TableRow isHeader cells={header} />
      {rows.map((cells, index) => (
        <TableRow key={index} cells={cells} />
      ))}
    </View>
  );
}
