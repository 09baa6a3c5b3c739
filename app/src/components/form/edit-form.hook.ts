import { deserializeFields, EditConflictError, getRevision, type Revisioned, type WithId } from '@tafaddal/domain';
import type { FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { createId } from '@/infrastructure/api/create-id';
import { hasErrorReason } from '@/infrastructure/api/operation-error';
import { useForm, type EditConflict, type FormController, type FormOptions } from './form.hook';
import { mergeEdits, type MergeRule } from './merge-edits';

/** Bounds the automatic merges of one submission, for a record that changes during each of them. */
const MAX_ATTEMPT_COUNT = 4;

export interface EditField<Data, Value> extends MergeRule<Value> {
  label: string;
  /** The field's stored value as text. Required unless the value is a string or a number that the user typed. */
  format?: (record: Data) => string;
}

interface EditFormOptions<Data, Values, Output> extends Omit<
  FormOptions<Values, Output>,
  'initialValues' | 'onSubmit'
> {
  /** The record to edit, live or as a snapshot. Without it the form creates one. */
  record: WithId<Data> | undefined;
  /** Unsaved edits of `record` that the form opens with. */
  initialChanges?: NoInfer<Partial<Data>>;
  /** The form's values for a record, or for a new one. It may read only fields that the operation writes. */
  getValues: (record: Data | undefined) => Values;
  /** How each field is merged, and shown in a conflict. Null for a field that the form has no control for. */
  fields: NoInfer<{ [Name in keyof Values]: EditField<Data, Values[Name]> | null }>;
  /** May run again after a merge. `record` is the version that `expectedRevision` identifies. */
  onSubmit: (
    input: Output & { expectedRevision: number | null },
    target: { recordId: string; record: WithId<Data> | undefined },
  ) => Promise<unknown>;
}

export interface EditFormController<Values> extends FormController<Values> {
  /** The id of `record`, or a new id that all submissions share. */
  recordId: string;
}

/**
 * The form of a stored record. A submission merges a colleague's changes to other fields. If both changed one field,
 * or the record is deleted, it saves nothing and sets `conflict`; the next submission is the user's decision.
 */
export function useEditForm<Data extends Revisioned, Values extends FormikValues, Output>({
  record,
  initialChanges,
  getValues,
  fields,
  onSubmit,
  ...formOptions
}: EditFormOptions<Data, Values, Output>): EditFormController<Values> {
  const { schema, toInput = (values) => values } = formOptions;
  const [recordId] = useState(() => record?.id ?? createId());
  const [recordValues] = useState(() => getValues(record));
  const [initialValues] = useState(() =>
    record && initialChanges ? getValues({ ...record, ...initialChanges }) : recordValues,
  );
  const [conflict, setConflict] = useState<EditConflict>();
  const baseRef = useRef({ record, values: recordValues, unconfirmed: [] as Values[] });
  const form = useForm({ ...formOptions, initialValues, onSubmit: (_output, values) => saveValues(values) });

  function normalize(values: Values): Values {
    return { ...values, ...schema.safeParse(toInput(values)).data };
  }

  /** Makes `storedRecord` the base. Returns the merged values, or null if the user must decide. */
  function rebaseValues(edited: Values, storedRecord: WithId<Data>): Values | null {
    const { record: baseRecord, values: baseValues, unconfirmed } = baseRef.current;
    const stored = getValues(storedRecord);
    const isOwnCreation = !baseRecord && unconfirmed.length > 0 && getRevision(storedRecord) === 0;
    const base = isOwnCreation ? stored : baseValues;
    const { updates, conflictNames } = mergeEdits({ base, edited, stored }, { rules: fields, unconfirmed, normalize });
    baseRef.current = { record: storedRecord, values: stored, unconfirmed: [] };
    void form.setValues((values) => ({ ...values, ...updates }), false);
    if (conflictNames.length === 0) return { ...edited, ...updates };

    const changes = conflictNames.map((name) => ({
      name: String(name),
      label: fields[name]?.label ?? '',
      value: stored[name],
      text: fields[name]?.format?.(storedRecord) ?? String(stored[name] ?? ''),
    }));
    setConflict({ kind: 'changed', changes });
    return null;
  }

  async function submitValues(values: Values | null, attemptCount = 1): Promise<unknown> {
    if (!values) return false;
    const base = baseRef.current;
    const expectedRevision = base.record ? getRevision(base.record) : null;
    try {
      return await onSubmit({ ...schema.parse(toInput(values)), expectedRevision }, { recordId, record: base.record });
    } catch (error) {
      if (hasErrorReason(error, 'unavailable')) base.unconfirmed.push(values);
      if (!(error instanceof EditConflictError) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      if (!error.storedFields) {
        baseRef.current = { ...base, record: undefined };
        setConflict({ kind: 'deleted', changes: [] });
        return false;
      }
      const storedRecord = { ...base.record, ...deserializeFields(error.storedFields), id: recordId } as WithId<Data>;
      return submitValues(rebaseValues(values, storedRecord), attemptCount + 1);
    }
  }

  function saveValues(values: Values): Promise<unknown> {
    setConflict(undefined);
    const { record: baseRecord, unconfirmed } = baseRef.current;
    // Merging a live record first saves the round trip of a refusal, but it may lack an unconfirmed submission.
    const isCurrent =
      record && baseRecord && unconfirmed.length === 0 && getRevision(record) >= getRevision(baseRecord);
    return submitValues(isCurrent ? rebaseValues(values, record) : values);
  }

  return { ...form, recordId, conflict };
}
