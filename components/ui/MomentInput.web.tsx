import { useState, type CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/context/PaletteContext';
import { FIRST_DATE, LAST_DATE } from '@/core/dates/civil';

import { useInputStyles } from './Field';
import type { MomentInputProps } from './momentInput.types';

/** The browser's own date or time control. */
export function MomentInput({ mode, label, value, wrong, onChange, onSettle }: MomentInputProps) {
  const input = useInputStyles();
  const [typed, setTyped] = useState<string | null>(null);
  const style = StyleSheet.flatten([
    input.box,
    input.text,
    typed !== null && input.focused,
    wrong && input.wrong,
  ]);
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={wrong}
      value={typed ?? value}
      {...(mode === 'date' && { min: FIRST_DATE, max: LAST_DATE })}
      onFocus={() => setTyped(value)}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(target.value);
      }}
      onBlur={() => {
        setTyped(null);
        onSettle?.();
      }}
      style={{
        ...(style as CSSProperties),
        boxSizing: 'border-box',
        width: '100%',
        colorScheme: usePalette().dark ? 'dark' : 'light',
      }}
    />
  );
}
