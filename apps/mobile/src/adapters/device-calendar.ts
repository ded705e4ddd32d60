export interface AllDayEvent {
  title: string;
  notes: string;
  /** "YYYY-MM-DD". */
  startDate: string;
  /** "YYYY-MM-DD", inclusive. */
  endDate: string;
}

/** Android never tells whether the user saved the event, so its result is always "closed". */
export type AddEventResult = 'saved' | 'closed' | 'permission-denied';

export interface DeviceCalendar {
  /** Opens the system's dialog for a new event. Rejects when the device has no calendar app. */
  addEvent: (event: AllDayEvent) => Promise<AddEventResult>;
}
