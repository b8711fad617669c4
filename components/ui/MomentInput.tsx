import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { usePalette } from '@/context/PaletteContext';
import { useServices } from '@/context/ServicesContext';
import { FIRST_DATE, LAST_DATE } from '@/core/dates/civil';

import { AppText } from './AppText';
import { useInputStyles } from './Field';
import type { MomentInputProps } from './momentInput.types';
import { Tappable } from './Tappable';

const LIMITS = {
  minimumDate: new Date(`${FIRST_DATE}T12:00Z`),
  maximumDate: new Date(`${LAST_DATE}T12:00Z`),
};

/** The system's picker: inline on iOS, a dialog on Android. It is held in UTC, like our dates. */
export function MomentInput({ mode, label, value, shown, wrong, onChange }: MomentInputProps) {
  const input = useInputStyles();
  const { dark, fill } = usePalette();
  const { device } = useServices();
  const [open, setOpen] = useState(false);
  const isDate = mode === 'date';

  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00Z` : `2000-01-01T${value}Z`),
    ...(isDate && LIMITS),
    onValueChange(_: unknown, picked: Date) {
      const text = picked.toISOString();
      onChange(isDate ? text.slice(0, 10) : text.slice(11, 16));
    },
  };

  function pick() {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...picker, is24Hour: device.uses24Hours });
    else setOpen(!open);
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={pick}
        style={[input.box, open && input.focused, wrong && input.wrong]}
      >
        <AppText>{shown}</AppText>
      </Tappable>
      {open && (
        <DateTimePicker
          {...picker}
          display={isDate ? 'inline' : 'spinner'}
          accentColor={fill}
          themeVariant={dark ? 'dark' : 'light'}
        />
      )}
    </>
  );
}
