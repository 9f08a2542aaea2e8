import type { Config } from 'tailwindcss';

import rootConfig from '../tailwind.config';

export default {
  ...rootConfig,
  content: { relative: true, files: ['../src/**/*.{ts,tsx}'] },
} satisfies Config;
