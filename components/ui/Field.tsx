import type { ReactNode } from 'react';

import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { TextStyles } from '@/constants/theme/TextStyles';
import { themedStyles } from '@/hooks/themedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Column } from './Layout';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string | null;
}

export function FieldError({ text }: { text?: string | null }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <AppText variant="chip" ink="danger" role="alert" aria-live="polite">
      {text}
    </AppText>
  );
}

/** A label over any control, with its error or hint beneath. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError text={error} />
      {!error && !!hint && (
        <AppText variant="meta" ink="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export const useInputStyles = themedStyles((palette) => ({
  box: {
    minHeight: Size.input,
    paddingLeft: Space.md,
    paddingRight: Space.md,
    borderRadius: Radius.input,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: palette.inputOutline,
    backgroundColor: palette.card,
  },
  // The box's border shows focus, in place of the browser's outline.
  text: {
    fontFamily: TextStyles.body.fontFamily,
    fontSize: TextStyles.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: palette.tints.accent.solid },
  wrong: { borderColor: palette.tints.danger.text },
}));
