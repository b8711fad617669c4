/** The emblem's petals as SVG, clockwise from the top. They reach 62 units from the origin. */
export const petalPaths = (fills: readonly string[]): string =>
  fills
    .map(
      (fill, i) =>
        `<path d="M-4-4H-27A23 23 0 1 1-4-27Z" fill="${fill}" transform="rotate(${45 + 90 * i})"/>`
    )
    .join('');
