export interface Confirmation {
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel?: string;
}

/** Shows a confirmation dialog and resolves to whether the user confirmed. */
export type ConfirmAction = (confirmation: Confirmation) => Promise<boolean>;

export interface Dialer {
  /** Opens a tel: URL. Resolves to false when the device cannot dial or the user cancels the system's prompt. */
  dial: (telUrl: string) => Promise<boolean>;
}

export interface SystemInterface {
  /** Gives Android's back button to the latest `listener`. Returns a function that releases it. */
  interceptBackButton: (listener: () => void) => () => void;
  isScreenReaderEnabled: () => Promise<boolean>;
  /** Sets the color scheme of system-drawn controls: dialogs, pickers and the keyboard. */
  setAppearance: (appearance: 'system' | 'light' | 'dark') => void;
}
