import type { CrashReporter } from '@/platform/types';

export const noopCrashReporter: CrashReporter = { recordError: () => undefined };
