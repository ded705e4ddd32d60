export interface Clock {
  getTimeMs: () => number;
  /** The device's time zone as Luxon names it: "system" or an IANA name. */
  getTimeZone: () => string;
}
