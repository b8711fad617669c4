export const Fonts = {
  regular: 'Montserrat_400Regular',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  extrabold: 'Montserrat_800ExtraBold',
} as const;

const type = (weight: keyof typeof Fonts, fontSize: number, lineHeight: number) => ({
  fontFamily: Fonts[weight],
  fontSize,
  lineHeight,
});

export const TextStyles = {
  digits: type('bold', 52, 64),
  display: type('extrabold', 28, 36),
  title: type('bold', 22, 30),
  figure: type('extrabold', 22, 28),
  heading: type('bold', 18, 24),
  body: type('regular', 16, 24),
  button: type('semibold', 16, 22),
  row: type('semibold', 15, 20),
  note: type('regular', 14, 21),
  label: type('semibold', 14, 20),
  meta: type('regular', 13, 18),
  chip: type('semibold', 13, 18),
  section: { ...type('bold', 12, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
  badge: type('bold', 11, 15),
  tiny: type('semibold', 10, 14),
} as const;

export type TextVariant = keyof typeof TextStyles;
