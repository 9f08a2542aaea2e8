import { createInMemoryReminders } from '../inMemoryReminders';
import type { DevHost } from '../types';
import { BrowserScannerView } from './BrowserScannerView';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserFiles } from './files';
import { printHtml } from './printing';
import { browserTokenStorage } from './tokenStorage';

// `?apiUrl=…` selects another server, and `?permissions=denied` denies every permission request.
const searchParams = new URLSearchParams(location.search);

async function requestPermission(): Promise<boolean> {
  return searchParams.get('permissions') !== 'denied';
}

export const browserHost: DevHost = {
  bundlerHostname: location.hostname,
  apiUrl: searchParams.get('apiUrl'),
  services: {
    tokenStorage: browserTokenStorage,
    reminders: { ...createInMemoryReminders(), requestPermission },
    scanner: { requestPermission, ScannerView: BrowserScannerView },
    files: createBrowserFiles(requestPermission),
    haptics: { playImpact: () => undefined, playSuccess: () => undefined },
    printHtml,
    keepScreenAwake: () => () => undefined,
    openSystemSettings: () => undefined,
    TimePicker: BrowserTimePicker,
  },
};
