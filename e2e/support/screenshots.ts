import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { setColorScheme } from './colorScheme';
import { SCREENSHOT_DIRECTORY } from './paths';

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

const VARIANTS = [
  { name: '320-dark', width: 320, height: 640, colorScheme: 'dark' },
  { name: '320-light', width: 320, height: 640, colorScheme: 'light' },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: '390-light', width: 390, height: 844, colorScheme: 'light' },
] as const;

/** `height` replaces the viewport's, to show a long screen whole. */
export type CaptureOptions = { height?: number };

function getSelectedVariants(): (typeof VARIANTS)[number][] {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  return VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true);
}

/** Layout and animations run in JavaScript, so this waits for two identical frames. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    expect(screenshot.equals(previousScreenshot), 'The page keeps changing').toBe(true);
  }).toPass({ intervals: [150], timeout: 30_000 });
  return screenshot;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // The dialog role exists only in the preview, on a Modal that the sheet library cannot label.
    .disableRules('aria-dialog-name')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Saves the current state in each variant, and fails the test on a serious axe finding. */
export async function captureScreenshots(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  const initialViewport = page.viewportSize() ?? DEFAULT_VIEWPORT;
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  // An open sheet keeps its position when the window's height changes.
  const isSheetOpen = (await page.getByRole('dialog').count()) > 0;
  const fixedHeight = isSheetOpen ? initialViewport.height : options.height;
  for (const { name: variantName, width, height, colorScheme } of getSelectedVariants()) {
    await setColorScheme(page, colorScheme);
    await page.setViewportSize({ width, height: fixedHeight ?? height });
    const fileName = `${name}-${variantName}.png`;
    await writeFile(path.join(SCREENSHOT_DIRECTORY, fileName), await takeStableScreenshot(page));
    expect.soft(await findSeriousViolations(page), `axe findings in ${fileName}`).toEqual([]);
  }
  await setColorScheme(page, 'light');
  await page.setViewportSize(initialViewport);
}
