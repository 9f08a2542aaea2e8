import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createCrashReporter } from '@/platform/crashReporter';
import { deviceServices } from '@/platform/device';
import { createNetworkServices } from '@/platform/network';
import { createReminders } from '@/platform/reminders';
import type { PlatformServices } from '@/platform/types';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL must be set to the server's address when the app is bundled",
  );
}

const services: PlatformServices = {
  crashReporter: createCrashReporter(),
  reminders: createReminders(),
  ...createNetworkServices(apiUrl),
  ...deviceServices,
};

registerRootComponent(() => createElement(App, { services }));
