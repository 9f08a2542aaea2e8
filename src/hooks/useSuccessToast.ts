import { useToast } from '@/context/ToastContext';

/** Returns an `onSuccess` handler that shows `message` and calls `onFinished`. */
export function useSuccessToast(message: string, onFinished: () => void): () => void {
  const { showToast } = useToast();
  return () => {
    showToast({ message });
    onFinished();
  };
}
