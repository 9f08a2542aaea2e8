import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './src/services/generated',
  plugins: ['@hey-api/typescript'],
  logs: { file: false },
});
