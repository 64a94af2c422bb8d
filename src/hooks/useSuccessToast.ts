import { useToast } from '@/context/ToastContext';

/** Returns a function that shows `message` when `operation` resolves to `true`. */
export function useSuccessToast(): (operation: Promise<boolean>, message: string) => Promise<void> {
  const showToast = useToast();
  return async (operation, message) => {
    if (await operation) {
      showToast({ message });
    }
  };
}
