export interface WidgetSize {
  width: number;
  height: number;
}

/** Android's, in dp. The names become native classes: renaming one takes it off home screens. */
export const WIDGET_SIZES = {
  TodayWidget: {
    cells: { width: 4, height: 2 },
    smallest: { width: 180, height: 110 },
    usual: { width: 330, height: 170 },
    largest: { width: 420, height: 260 },
  },
  HolidayWidget: {
    cells: { width: 2, height: 2 },
    smallest: { width: 130, height: 110 },
    usual: { width: 170, height: 170 },
    largest: { width: 420, height: 220 },
  },
};

export type WidgetName = keyof typeof WIDGET_SIZES;

export const WIDGET_NAMES = Object.keys(WIDGET_SIZES) as WidgetName[];
