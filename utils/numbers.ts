/** A remainder that is never negative. */
export const mod = (value: number, by: number) => ((value % by) + by) % by;

export const pad2 = (value: number) => (value < 10 ? `0${value}` : `${value}`);
