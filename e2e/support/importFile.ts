import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

/** David and Helen Smith, their daughter Anna, and David's nameless sibling. */
export const FAMILY_GEDCOM = readFileSync(
  path.join(__dirname, '../../server/tests/data/family.ged'),
  'utf8',
);

export async function chooseImportFile(
  page: Page,
  buttonName: string,
  content: string,
): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'family.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}
