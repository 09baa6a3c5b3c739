import { getRevision, isolateText } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { DateTimeField } from '@/components/ui/date-time-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useHoursExceptionForm, type HoursExceptionDraft } from '../hooks/hours-exception-form.hook';
import { hasSharedDates, listWeekdays, omitException } from '../services/hours-exceptions';
import { DEFAULT_HOURS } from '../services/weekly-hours';
import { WeeklyHoursEditor } from './weekly-hours-editor';

export function HoursExceptionSheet({
  draft,
  onClose,
}: {
  draft: HoursExceptionDraft;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'exceptions' });
  const { formatList, formatLocalDate } = useFormatters();
  const project = useProject();
  const form = useHoursExceptionForm(draft);
  const updateProject = useOperation('updateProject');
  const [hoursWhenOpen, setHoursWhenOpen] = useState(project.hours.length > 0 ? project.hours : DEFAULT_HOURS);
  const { values } = form;
  const isClosed = values.hours.length === 0;
  const otherExceptions = omitException(project.hoursExceptions ?? [], draft.original);
  const overlappedNames = otherExceptions.filter((other) => hasSharedDates(other, values)).map(({ name }) => name);

  function setIsClosed(shouldClose: boolean): void {
    if (shouldClose) setHoursWhenOpen(values.hours);
    void form.setFieldValue('hours', shouldClose ? [] : hoursWhenOpen);
  }

  return (
    <FormSheet form={form} title={t(draft.original ? 'editTitle' : 'newTitle')} onClose={onClose}>
      <FormTextField
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoComplete="off"
        autoFocus={!draft.initialValues.name}
      />
      <Row gap="md" align="flex-start">
        <DateTimeField
          flex
          mode="date"
          label={t('from')}
          value={values.from}
          valueLabel={formatLocalDate(values.from)}
          onChange={(from) => form.setValues({ ...values, from, to: values.from === values.to ? from : values.to })}
        />
        <DateTimeField
          flex
          mode="date"
          label={t('to')}
          value={values.to}
          valueLabel={formatLocalDate(values.to)}
          error={form.errors.to}
          onChange={(to) => form.setFieldValue('to', to)}
        />
      </Row>
      {draft.isPreset && <Notice icon="moon-outline" message={t('presetHint')} />}
      {overlappedNames.length > 0 && !form.isSubmitting && (
        <Notice message={t('overlap', { names: formatList(overlappedNames.map(isolateText)) })} />
      )}
      <SwitchRow label={t('closed')} value={isClosed} onValueChange={setIsClosed} />
      {!isClosed && <WeeklyHoursEditor days={listWeekdays(values)} />}
      {project.type === 'clinic' && <Notice message={t('appointmentsKept')} />}
      {draft.original && (
        <DeleteButton
          label={t('delete')}
          confirmation={{ title: t('deleteTitle', { name: draft.original.name }), message: t('deleteMessage') }}
          onDelete={() =>
            updateProject.mutateAsync({ hoursExceptions: otherExceptions, expectedRevision: getRevision(project) })
          }
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
