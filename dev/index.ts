import { App } from '@/App';
import { createNetworkServices } from '@/platform/network';
import type { PlatformServices } from '@/platform/types';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDemoServer } from './in-memory-server/demoServer';
import { createInMemoryNetworkServices } from './in-memory-server/networkServices';
import type { DevHost } from './types';
import { noopCrashReporter } from '../test/noopCrashReporter';

const DEV_SERVER_PORT = 8000;

// Required lazily, because expo-camera loads code from a CDN as soon as a browser imports it.
const host: DevHost =
  Platform.OS === 'web'
    ? require('./browser/host').browserHost
    : require('./expoGoHost').expoGoHost;

const apiUrl =
  host.apiUrl ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${host.bundlerHostname}:${DEV_SERVER_PORT}`;

const networkServices =
  process.env.EXPO_PUBLIC_IN_MEMORY_SERVER === 'true'
    ? createInMemoryNetworkServices(createDemoServer())
    : createNetworkServices(apiUrl);

const services: PlatformServices = {
  ...networkServices,
  ...host.services,
  crashReporter: noopCrashReporter,
};

registerRootComponent(() => createElement(App, { services }));
