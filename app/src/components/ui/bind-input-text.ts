import { joinDigitGroups, separateDigitGroups } from '@tafaddal/domain';
import { Platform, type TextInputChangeEvent, type TextInputProps } from 'react-native';

export type InputTextProps = Pick<TextInputProps, 'value' | 'onChange' | 'onChangeText'>;

/** Writes the displayed text before React does, which would move a browser's caret to the end. */
function preserveCaret(event: TextInputChangeEvent): void {
  const input = event.target as unknown as HTMLInputElement;
  const { value, selectionStart, selectionEnd } = input;
  const displayedText = joinDigitGroups(separateDigitGroups(value));
  // An e-mail input has no selection.
  if (displayedText === value || selectionStart === null) return;
  input.value = displayedText;
  input.setSelectionRange(selectionStart, selectionEnd);
}

/** The props of a `TextInput` that shows a phone number in order inside Arabic text. `onChangeText` gets plain spaces. */
export function bindInputText(text: string, onChangeText: (text: string) => void): InputTextProps {
  return {
    value: joinDigitGroups(text),
    onChange: Platform.OS === 'web' ? preserveCaret : undefined,
    onChangeText: (displayedText) => onChangeText(separateDigitGroups(displayedText)),
  };
}
