import type {ComponentProps} from 'react';
import {
  limitEdit,
  MAX_GRAPHEME_LENGTH,
  splitGraphemes,
} from '../../domain/text/graphemes';
import {useStores} from '../../hooks/useStores';
import {TextField} from './TextField';

interface LimitedTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText(text: string): void;
  maxGraphemes: number;
}

/** A field that counts and limits graphemes, so that it never cuts an emoji apart. */
export function LimitedTextField({
  maxGraphemes,
  onChangeText,
  ...fieldProps
}: LimitedTextFieldProps) {
  const {notices} = useStores();
  const graphemeCount = splitGraphemes(fieldProps.value, maxGraphemes).length;

  function handleChangeText(editedText: string) {
    const text = limitEdit(fieldProps.value, editedText, maxGraphemes);
    if (text !== editedText) {
      notices.show(`Shortened to the limit of ${maxGraphemes} characters.`);
    }
    onChangeText(text);
  }

  return (
    <TextField
      {...fieldProps}
      // Spares the native field from laying out a huge paste.
      maxLength={(maxGraphemes + 1) * MAX_GRAPHEME_LENGTH}
      suffix={`${graphemeCount}/${maxGraphemes}`}
      onChangeText={handleChangeText}
    />
  );
}
