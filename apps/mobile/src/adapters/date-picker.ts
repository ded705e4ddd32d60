import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** The preselected date, as "YYYY-MM-DD". */
  date: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** A modal date picker that is visible while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
