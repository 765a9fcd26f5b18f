import type { Page } from '@playwright/test';

import type { ApiServer } from './apiServer';
import { readSignInCode } from './users';

/** Signs in from the English sign-in screen, with the code that the SMTP sink receives. */
export async function signInWithCode(page: Page, server: ApiServer, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('textbox', { name: 'Your code' }).fill(await readSignInCode(server, email));
}

export async function completeProfileSetup(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'What is your name?' }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}
