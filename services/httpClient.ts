import axios, { isAxiosError } from 'axios';
import Constants from 'expo-constants';

import { addEtagInterceptors } from './etagCache';

const REQUEST_TIMEOUT_MS = 15_000;

/** The API's base URL, without a trailing slash. app.config.ts sets it. */
export const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

let sessionToken: string | null = null;

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

/** For requests that bypass axios, such as those of expo-image. */
export function getAuthorizationHeaders(): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

/** A response can arrive after the session that sent its request has ended. */
export function isCurrentSessionError(error: unknown): boolean {
  const authorization = isAxiosError(error) && error.config?.headers.Authorization;
  return sessionToken !== null && authorization === getAuthorizationHeaders().Authorization;
}

/** Carries every request of the generated client in services/api. */
export const httpClient = axios.create({
  baseURL: apiUrl,
  timeout: REQUEST_TIMEOUT_MS,
  // Distinguishes a timeout (ETIMEDOUT) from an aborted request.
  transitional: { clarifyTimeoutError: true },
});

httpClient.interceptors.request.use((config) => {
  // `false` keeps a header that the request has set itself.
  config.headers.set(getAuthorizationHeaders(), false);
  return config;
});

addEtagInterceptors(httpClient);
