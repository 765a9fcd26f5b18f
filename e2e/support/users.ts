import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createApiClient, type ApiClient } from './apiClient';
import type { ApiServer } from './apiServer';

export type TestUser = { id: string; email: string; token: string; api: ApiClient };

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in without a code, creating the account if `email` is new. */
export async function createSession(server: ApiServer, email: string): Promise<TestUser> {
  const { token, user } = await createApiClient(server.url).post<{
    token: string;
    user: { id: string };
  }>('/dev/sessions', { email });
  return { id: user.id, email, token, api: createApiClient(server.url, token) };
}

export async function readSignInCode(server: ApiServer, email: string): Promise<string> {
  await expect.poll(() => server.readInbox(email)).toHaveLength(1);
  const [message] = await server.readInbox(email);
  const code = message.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The e-mail to ${email} has no 6-digit code: ${message.text}`);
  }
  return code;
}

/** Creates a circle that `owner` owns, and returns its ID. */
export async function createCircle(
  owner: TestUser,
  name = 'Smiths',
  type = 'family',
): Promise<string> {
  const circle = await owner.api.post('/circles', { name, type });
  return circle.id;
}

/** Adds `user` to the circle as a contributor. */
export async function joinCircle(owner: TestUser, circleId: string, user: TestUser): Promise<void> {
  const { token } = await owner.api.post<{ token: string }>(`/circles/${circleId}/invites`);
  await user.api.post(`/invites/${token}/accept`);
}
