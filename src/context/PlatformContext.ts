import { createContext } from 'react';

import type { PlatformServices } from '@/platform/types';

import { useRequiredContext } from './useRequiredContext';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
