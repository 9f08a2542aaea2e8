import { usePlatform } from '@/context/PlatformContext';
import { useToast } from '@/context/ToastContext';

/** Returns a function that opens the system print dialog, and reports a failure in a toast. */
export function usePrintDocument(): (html: string) => void {
  const { printHtml } = usePlatform();
  const { showToast } = useToast();
  return (html) => {
    printHtml(html).catch(() =>
      showToast({ kind: 'error', message: "Couldn't print. Check the printer and try again." }),
    );
  };
}
