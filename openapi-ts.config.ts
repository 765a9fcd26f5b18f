import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './services/api',
  logs: { file: false },
  plugins: [
    {
      name: '@hey-api/client-axios',
      runtimeConfigPath: './services/apiClientConfig',
      throwOnError: true,
    },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false },
  ],
});
