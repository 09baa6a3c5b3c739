import { OperationError, type ErrorReason } from '@tafaddal/domain';
import { setIn, useFormik, type FormikContextType, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type * as z from 'zod';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { getIssueMessage } from './issue-message';

/** Sentences by field name, such as `items.0.qty`. */
type FieldMessages = Record<string, string | undefined>;

export interface FormOptions<Values, Output> {
  /** A schema from `domain` whose paths are the field names. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Converts the values to the schema's input, where their shapes differ. */
  toInput?: (values: Values) => unknown;
  /** Further rules, or more specific sentences. They take precedence over the schema's. */
  validate?: (values: Values) => FieldMessages;
  /** Server refusals to show beside a field. Any other error becomes `submitError`. */
  errorFields?: Partial<Record<ErrorReason, string>>;
  /** Resolves to false if it saved nothing, such as when the user declined a confirmation. */
  onSubmit: (output: Output, values: Values) => Promise<unknown>;
}

/** Formik's `status`. Each failed submission sets a new object, which moves the focus to the field. */
export type FormStatus = { invalidField: string | undefined } | undefined;

/** The value that a colleague saved in the field `name`. */
export interface StoredChange {
  name: string;
  label: string;
  value: unknown;
  text: string;
}

export interface EditConflict {
  kind: 'changed' | 'deleted';
  changes: StoredChange[];
}

export interface FormController<Values> extends FormikContextType<Values> {
  /** Resolves to whether `onSubmit` succeeded. A call during a pending submission resolves to false. */
  submit: () => Promise<boolean>;
  submitError: string | null;
  /** Set by `useEditForm` when a colleague's change stopped the last submission. */
  conflict?: EditConflict;
}

/** A form that edits a stored record uses `useEditForm` instead. */
export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  toInput,
  validate,
  errorFields,
  onSubmit,
}: FormOptions<Values, Output>): FormController<Values> {
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  // A ref, because a second tap can arrive before `isSubmitting` has rendered.
  const isPendingRef = useRef(false);

  const getInput = (values: Values): unknown => (toInput ? toInput(values) : values);

  function getFieldMessages(values: Values): [string, string][] {
    const messages: FieldMessages = { ...validate?.(values) };
    for (const issue of schema.safeParse(getInput(values), { reportInput: true }).error?.issues ?? []) {
      messages[issue.path.join('.') || 'form'] ??= getIssueMessage(issue);
    }
    return Object.entries(messages).filter((entry): entry is [string, string] => Boolean(entry[1]));
  }

  const formik = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate: (values) =>
      getFieldMessages(values).reduce<FormikErrors<Values>>(
        (errors, [name, message]) => setIn(errors, name, message),
        {},
      ),
    onSubmit: async (values) => (await onSubmit(schema.parse(getInput(values)), values)) !== false,
  });

  async function submit(): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setFailure(null);
    try {
      if (await formik.submitForm()) return true;
      formik.setStatus({ invalidField: getFieldMessages(formik.values)[0]?.[0] } satisfies FormStatus);
    } catch (error) {
      const invalidField = error instanceof OperationError ? errorFields?.[error.reason] : undefined;
      if (invalidField) formik.setFieldError(invalidField, getErrorMessage(error));
      else setFailure({ error });
      formik.setStatus({ invalidField } satisfies FormStatus);
    } finally {
      isPendingRef.current = false;
    }
    return false;
  }

  return { ...formik, submit, submitError: failure && getErrorMessage(failure.error) };
}
