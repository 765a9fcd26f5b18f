import { apiUrl, httpClient } from './httpClient';

/** Called by the generated client: see `runtimeConfigPath` in openapi-ts.config.ts. */
export function createClientConfig<Config>(config: Config): Config {
  return { ...config, axios: httpClient, baseURL: apiUrl };
}
