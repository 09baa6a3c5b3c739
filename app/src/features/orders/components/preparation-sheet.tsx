import { isolateText, LIMITS, SOLD_ORDER_STATUSES, type LocalDate } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { shareText } from '@/components/ui/share-text';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { TextTable } from '@/components/ui/text-table';
import { showToast } from '@/components/ui/toast.store';
import { printHtml } from '@/infrastructure/files/print-html';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { formatQuantity } from '../hooks/order-labels.hook';
import { getDayRange } from '../services/order-views';
import { getOrdersQuery } from '../services/orders.service';
import { listPreparationItems, renderTableHtml } from '../services/preparation-list';
import { DayChips } from './day-chips';

export function PreparationSheet({ initialDate, onClose }: { initialDate: LocalDate; onClose: () => void }): ReactNode {
  const { t } = useTranslation('orders');
  const direction = useDirection();
  const { formatLocalDate } = useFormatters();
  const [date, setDate] = useState(initialDate);
  const dueRange = getDayRange(date, useProject().timezone);
  const limit = LIMITS.summarizedOrderCount;
  const query = useLiveQuery(getOrdersQuery(useProjectScope(), { statuses: SOLD_ORDER_STATUSES, dueRange, limit }));

  const title = `${t('preparation.title')}: ${formatLocalDate(date, 'weekdayDayMonth')}`;
  const header = [t('preparation.item'), t('preparation.total'), t('preparation.remaining')];
  const rows = listPreparationItems(query.data ?? []).map((item): [string, string, string] => [
    isolateText(item.name),
    formatQuantity(item),
    item.remainingQty > 0 ? formatQuantity({ ...item, qty: item.remainingQty }) : '0',
  ]);

  function shareList(): Promise<void> {
    const lines = rows.map(([name, total, remaining]) =>
      total === remaining ? `${name}: ${total}` : `${name}: ${total} (${t('preparation.remaining')}: ${remaining})`,
    );
    return shareText([title, ...lines].join('\n'));
  }

  function printList(): Promise<void> {
    // iOS also rejects when the user closes the dialog, so the message names no cause.
    return printHtml(renderTableHtml({ title, direction, rows: [header, ...rows] })).catch(() =>
      showToast({ message: t('preparation.notPrinted'), tone: 'warning' }),
    );
  }

  return (
    <Sheet
      title={t('preparation.title')}
      onClose={onClose}
      footer={
        rows.length > 0 && (
          <>
            <Button flex icon="print-outline" label={t('preparation.print')} onPress={printList} />
            <Button flex variant="secondary" icon="share-outline" label={t('preparation.share')} onPress={shareList} />
          </>
        )
      }
    >
      <Column gap="xs">
        <DayChips label={t('due.label')} value={date} onChange={setDate} />
        <DateTimeField isLabelHidden mode="date" label={t('due.date')} value={date} onChange={setDate} />
      </Column>
      {query.data?.length === limit && <Notice tone="warning" message={t('preparation.truncated', { limit })} />}
      <QueryState query={query}>
        {() =>
          rows.length > 0 ? (
            <TextTable label={title} header={header} rows={rows} />
          ) : (
            <EmptyState
              icon="list-outline"
              tone="neutral"
              title={t('preparation.empty')}
              message={t('empty.dueHint')}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
