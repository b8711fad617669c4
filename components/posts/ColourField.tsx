import { useState } from 'react';

import { Field } from '@/components/ui/Field';
import { TextBox } from '@/components/ui/TextField';
import { BrandSwatches } from '@/constants/posts/Themes';
import { parseColour } from '@/core/posts/colour';
import { t } from '@/utils/i18n';

import { Swatches } from './Swatches';

const NAMES = Object.keys(BrandSwatches) as (keyof typeof BrandSwatches)[];

interface Props {
  label: string;
  value: string | null;
  onChange(colour: string | null): void;
}

export function ColourField({ label, value, onChange }: Props) {
  const [typed, setTyped] = useState<string | null>(null);
  const [isWrong, setWrong] = useState(false);

  function take(text: string | null, colour: string | null) {
    setTyped(text);
    setWrong(false);
    if (colour || !text?.trim()) onChange(colour);
  }

  return (
    <Field label={label} error={isWrong ? t('posts.brand.badCode') : null}>
      <Swatches
        label={label}
        options={[
          { value: null, label: t('common.none'), colours: [] },
          ...NAMES.map((name) => ({
            value: BrandSwatches[name],
            label: t(`posts.brand.colours.${name}`),
            colours: [BrandSwatches[name]],
          })),
        ]}
        value={value}
        onChange={(colour) => take(null, colour)}
      />
      <TextBox
        label={t('posts.brand.code', { name: label })}
        placeholder={t('posts.brand.codePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed ?? value ?? ''}
        wrong={isWrong}
        onChange={(text) => take(text, parseColour(text))}
        onBlur={() => setWrong(!!typed?.trim() && !parseColour(typed))}
      />
    </Field>
  );
}
