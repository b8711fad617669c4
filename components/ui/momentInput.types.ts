export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  /** The value as the user reads it. */
  shown: string;
  wrong: boolean;
  /** A browser also reports values that are half typed. */
  onChange(value: string): void;
  /** The control has gone back to showing `value`. */
  onSettle?(): void;
}
