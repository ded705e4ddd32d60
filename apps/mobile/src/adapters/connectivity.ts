export interface Connectivity {
  /** Reports the current state and every change to `listener`. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
