import { createContext, use } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { SystemInterface } from '../adapters/system';
import type { Action } from './notice';

const TOAST_TIMEOUT_MS = 5000;

export interface Toast {
  message: string;
  action?: Action;
  /** Keeps the toast until it is dismissed. With a screen reader on, every toast with an action is persistent. */
  isPersistent?: boolean;
}

export interface ToastStore {
  /** Replaces the current toast for 5 s, and announces it. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
  getToast: () => Toast | null;
  subscribe: (listener: () => void) => () => void;
}

export function createToastStore({ isScreenReaderEnabled }: SystemInterface): ToastStore {
  const listeners = new Set<() => void>();
  let currentToast: Toast | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setToast(toast: Toast | null): void {
    clearTimeout(timer);
    currentToast = toast;
    if (toast && !toast.isPersistent) timer = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS);
    listeners.forEach((listener) => listener());
  }

  async function persistForScreenReader(toast: Toast): Promise<void> {
    if ((await isScreenReaderEnabled()) && currentToast === toast) setToast({ ...toast, isPersistent: true });
  }

  return {
    showToast(toast) {
      setToast(toast);
      const { message, action } = toast;
      AccessibilityInfo.announceForAccessibility(action ? `${message}. ${action.label} available.` : message);
      if (action) void persistForScreenReader(toast);
    },
    dismissToast: () => setToast(null),
    getToast: () => currentToast,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const ToastContext = createContext<ToastStore | null>(null);

export function useToasts(): ToastStore {
  const store = use(ToastContext);
  if (!store) throw new Error('useToasts requires a ToastContext above the component');
  return store;
}
