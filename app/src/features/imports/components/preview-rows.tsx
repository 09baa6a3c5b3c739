import { isolateText, type ImportChange, type ImportRow, type ImportRowError } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';

export const CHANGE_BADGES = {
  added: { icon: 'add', tone: 'success' },
  updated: { icon: 'pencil', tone: 'primary' },
  unchanged: { icon: 'checkmark', tone: 'neutral' },
} as const;

export type RowFormatter<Row extends ImportRow> = (row: Row) => { title: string; subtitle: string };

export function RecordRow({ change, ...texts }: { change: ImportChange; title: string; subtitle: string }): ReactNode {
  const { t } = useTranslation('imports');
  const { formatMoney } = useProjectFormatters();
  const { type, previousPrice } = change;
  return (
    <ListRow {...texts} lineCount={2} trailing={<Badge label={t(`changes.${type}`)} {...CHANGE_BADGES[type]} />}>
      {previousPrice !== undefined && (
        <Text variant="secondary" color="primary">
          {t('previousPrice', { price: formatMoney(previousPrice) })}
        </Text>
      )}
    </ListRow>
  );
}

export function ErrorRow({ error: { rowNumber, reason, excerpt } }: { error: ImportRowError }): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <ListRow
      leading={<Icon name="alert-circle-outline" color="danger" />}
      title={[t('rowNumber', { rowNumber }), ...excerpt.map(isolateText)].join(' · ')}
      lineCount={1}
    >
      <Text variant="secondary" color="danger">
        {t(`rowErrors.${reason}`)}
      </Text>
    </ListRow>
  );
}
