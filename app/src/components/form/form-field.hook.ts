import { useField, useFormikContext } from 'formik';
import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import type { FormController, FormStatus } from './form.hook';

interface FormField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds a control to the enclosing form. Its error shows from the first submission on. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  return {
    value,
    onChange: (nextValue) => void setValue(nextValue),
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
  };
}

/** Returns the ref of an input that receives the focus when a submission fails on the field `name`. */
export function useFocusOnError(name: string): RefObject<TextInput | null> {
  const status: FormStatus = useFormikContext().status;
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (status?.invalidField === name) inputRef.current?.focus();
  }, [status, name]);
  return inputRef;
}

/** Enter submits in a browser. A phone's return key only closes the keyboard. */
export function useSubmitOnEnter(): TextInputProps {
  const { submit } = useFormikContext() as FormController<unknown>;
  return Platform.OS === 'web' ? { onSubmitEditing: submit, blurOnSubmit: false } : {};
}
