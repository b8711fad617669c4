import type { TextProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { TextVariant } from '@/constants/theme/TextStyles';
import { flagOf } from '@/data/countries/names';

interface Props extends Pick<TextProps, 'style' | 'allowFontScaling'> {
  code: string;
  variant?: TextVariant;
}

/** Decoration only: the text beside it names the country. */
export function Flag({ code, variant = 'display', ...text }: Props) {
  return (
    <AppText aria-hidden testID="flag" variant={variant} maxFontSizeMultiplier={1.3} {...text}>
      {flagOf(code)}
    </AppText>
  );
}
