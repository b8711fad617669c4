// The package names a folder of types that it does not ship.
declare module '@hnw/date-tibetan' {
  export class CalendarTibetan {
    year: number;
    month: number;
    leapMonth: boolean;
    day: number;
    fromGregorian(year: number, month: number, day: number): this;
  }
  export class CalendarBhutanese extends CalendarTibetan {}
  export class CalendarMongolian extends CalendarTibetan {}
}
