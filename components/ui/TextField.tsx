import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Size, Space } from '@/constants/theme/Metrics';
import { usePalette } from '@/context/PaletteContext';

import { Field, useInputStyles, type FieldProps } from './Field';

interface InputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  label: string;
  value: string;
  onChange(text: string): void;
  wrong?: boolean;
  ref?: Ref<TextInput>;
}

/** The outlined input alone. Its label is spoken, not shown. */
export function TextBox({ label, onChange, wrong, style, onFocus, onBlur, ...rest }: InputProps) {
  const input = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      accessibilityLabel={label}
      placeholderTextColor={usePalette().muted}
      onChangeText={onChange}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        input.box,
        input.text,
        rest.multiline && styles.tall,
        focused && input.focused,
        wrong && input.wrong,
        style,
      ]}
      {...rest}
    />
  );
}

export function TextField({ error, hint, ...input }: FieldProps & InputProps) {
  return (
    <Field label={input.label} error={error} hint={hint}>
      <TextBox wrong={!!error} {...input} />
    </Field>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: Size.input * 2, paddingVertical: Space.md, textAlignVertical: 'top' },
});
