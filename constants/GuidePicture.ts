/** The part of a phone's screen that each of the guide's pictures shows, in points. */
export const GUIDE_PICTURE = { width: 390, height: 470 } as const;
