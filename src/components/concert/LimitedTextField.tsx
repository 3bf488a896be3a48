import type {ComponentProps} from 'react';
import {limitEdit, splitGraphemes} from '../../domain/text/graphemes';
import {useStores} from '../../hooks/useStores';
import {TextField} from '../common/TextField';

interface LimitedTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText(text: string): void;
  maxGraphemes: number;
}

/** A field with a counter. `maxLength` would count code units and cut emoji apart. */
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
      suffix={`${graphemeCount}/${maxGraphemes}`}
      onChangeText={handleChangeText}
    />
  );
}
