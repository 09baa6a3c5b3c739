import { addLocalDays, type RecordKind, type LocalDate } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { useForm } from '@/components/form/form.hook';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { saveFile } from '@/infrastructure/files/device-files';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useToday } from '@/infrastructure/session/today.hook';

const MONTH_COUNT = 4;
const exportSchema = OPERATIONS.exportRecords.input.pick({ kind: true, from: true, to: true });

/** The month of `lastDate` up to that day, and then the whole months before it. */
function listMonths(lastDate: LocalDate, count: number): { from: LocalDate; to: LocalDate }[] {
  const from = `${lastDate.slice(0, 7)}-01`;
  return count === 0 ? [] : [{ from, to: lastDate }, ...listMonths(addLocalDays(from, -1), count - 1)];
}

export function ExportSheet({ kinds, onClose }: { kinds: RecordKind[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const months = listMonths(today, MONTH_COUNT);
  const exportRecords = useOperation('exportRecords');
  const [emptyValues, setEmptyValues] = useState<object>();
  const form = useForm({
    schema: exportSchema,
    initialValues: { kind: kinds[0] ?? 'customers', from: months[0]?.from ?? today, to: today },
    validate: ({ from, to }) => ({ to: to < from ? t('export.endBeforeStart') : undefined }),
    async onSubmit(input, values) {
      const file = await exportRecords.mutateAsync(input);
      if (file.recordCount > 0) return saveFile(file);
      setEmptyValues(values);
      return false;
    },
  });
  const { values } = form;

  return (
    <FormSheet
      // The form holds no typed text, so closing it needs no confirmation.
      form={{ ...form, dirty: false }}
      title={t('export.title')}
      submitLabel={t('export.action')}
      summary={emptyValues === values && <Notice tone="warning" message={t('export.empty')} />}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('export.kind')}
        options={kinds.map((value) => ({
          value,
          label: t(`export.kinds.${value}`),
        }))}
        value={values.kind}
        onChange={(kind) => form.setFieldValue('kind', kind)}
      />
      <Field label={t('period')}>
        <ChipRow wrap label={t('period')}>
          {months.map((month) => (
            <Chip
              key={month.from}
              label={formatLocalDate(month.from, 'monthYear')}
              isSelected={month.from === values.from && month.to === values.to}
              onPress={() => form.setValues({ ...values, ...month })}
            />
          ))}
        </ChipRow>
      </Field>
      <Row gap="sm" align="flex-start">
        {(['from', 'to'] as const).map((name) => (
          <DateTimeField
            key={name}
            flex
            mode="date"
            label={t(`export.${name}`)}
            value={values[name]}
            error={form.errors[name]}
            onChange={(date) => form.setFieldValue(name, date)}
          />
        ))}
      </Row>
      <Text variant="secondary" color="textMuted">
        {`${t(`export.hints.${values.kind}`)} ${t('export.audited')}`}
      </Text>
    </FormSheet>
  );
}
