import { startTransition, useOptimistic } from 'react';
import { bindInputText, type InputTextProps } from './bind-input-text';

interface TextBinding {
  value: string;
  onChangeText?: (text: string) => void;
}

/**
 * Shows typed text until `value` has been updated. In a layer, `value` arrives one commit after the change event, and a
 * native TextInput would meanwhile restore the previous text, which moves the caret and ends the keyboard's composition.
 */
export function useOptimisticText({ value, onChangeText }: TextBinding): InputTextProps {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);
  return bindInputText(optimisticValue, (text) => {
    onChangeText?.(text);
    startTransition(() => setOptimisticValue(text));
  });
}
