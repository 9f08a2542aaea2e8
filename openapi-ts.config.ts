import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './src/services/generated',
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', requests: false, responses: false, dates: { offset: true } },
  ],
  logs: { file: false },
});
