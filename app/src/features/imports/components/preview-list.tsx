import { IMPORT_CHANGE_TYPES, isolateText, type ImportRow } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { VirtualList } from '@/components/ui/virtual-list';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { Preview } from '../hooks/import-preview.hook';
import { CHANGE_BADGES, ErrorRow, RecordRow, type RowFormatter } from './preview-rows';

function PreviewSummary({ preview }: { preview: Preview }): ReactNode {
  const { t } = useTranslation('imports');
  const { formatList } = useFormatters();
  return (
    <Column gap="sm" padding="lg">
      <Row gap="sm" wrap>
        {IMPORT_CHANGE_TYPES.map((type) => {
          const rowCount = preview.changes.filter((change) => change.type === type).length;
          return (
            rowCount > 0 && <Badge key={type} label={`${t(`changes.${type}`)}: ${rowCount}`} {...CHANGE_BADGES[type]} />
          );
        })}
      </Row>
      {preview.errors.length > 0 && (
        <Notice tone="danger" title={t('errorCount', { count: preview.errors.length })} message={t('errorHint')} />
      )}
      {(['ignoredSheets', 'ignoredColumns'] as const).map(
        (key) =>
          preview[key].length > 0 && (
            <Notice key={key} message={t(key, { names: formatList(preview[key].map(isolateText)) })} />
          ),
      )}
    </Column>
  );
}

/** Lists the invalid rows, then the valid ones by their kind of change. */
export function PreviewList<Fields extends ImportRow>({
  preview,
  formatRow,
}: {
  preview: Preview;
  formatRow: RowFormatter<Fields>;
}): ReactNode {
  const records = preview.changes.map((change, index) => ({ change, row: preview.rows[index] as Fields }));
  const sortedRecords = IMPORT_CHANGE_TYPES.flatMap((type) => records.filter(({ change }) => change.type === type));
  return (
    <VirtualList
      tabIndex={0}
      data={[...preview.errors, ...sortedRecords]}
      ListHeaderComponent={<PreviewSummary preview={preview} />}
      getItemType={(item) => ('reason' in item ? 'error' : 'record')}
      renderItem={({ item }) =>
        'reason' in item ? <ErrorRow error={item} /> : <RecordRow change={item.change} {...formatRow(item.row)} />
      }
    />
  );
}
