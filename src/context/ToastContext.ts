import { createContext, use } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider.');
  }
  return showToast;
}
