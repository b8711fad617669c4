// Thousands may be grouped in threes by a comma, a full stop, an apostrophe or a space.
const WHOLE_NUMBER = /^([+-]?) *(\d+|[1-9]\d{0,2}(?:[,.'’ ]\d{3})+)$/;

/** A whole number as people type it: " 30 ", "+30", "−7", "1,000", "٣٠". Otherwise null. */
export function parseWholeNumber(text: string): number | null {
  const plain = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−–]/, '-')
    // Arabic and Persian keypads type their own digits. Each set starts at a multiple of 16.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  const [, sign, digits] = WHOLE_NUMBER.exec(plain) ?? [];
  if (!digits) return null;
  const size = Number(digits.replace(/\D/g, ''));
  return sign === '-' && size > 0 ? -size : size;
}

/** "73,413". */
export const withThousands = (value: number) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');
