import { startTransition, useOptimistic } from 'react';

interface TextBinding {
  value: string;
  onChangeText?: (text: string) => void;
}

/**
 * Shows typed text until `value` has been updated. In a layer, `value` arrives one commit after the change event, and a
 * native TextInput would meanwhile restore the previous text, which moves the caret and ends the keyboard's composition.
 */
export function useOptimisticText({ value, onChangeText }: TextBinding): Required<TextBinding> {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);
  return {
    value: optimisticValue,
    onChangeText(text) {
      onChangeText?.(text);
      startTransition(() => setOptimisticValue(text));
    },
  };
}
