import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { setColorScheme } from './colorScheme';
import { scaleTexts, setWindowFontScale } from './fontScale';
import { SCREENSHOT_DIRECTORY } from './paths';

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

type Variant = {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  fontScale?: number;
};

const DEFAULT_VARIANTS: Variant[] = [
  { name: '320-dark', width: 320, height: 640, colorScheme: 'dark' },
  { name: '320-light', width: 320, height: 640, colorScheme: 'light' },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: '390-light', width: 390, height: 844, colorScheme: 'light' },
];

/** Captured only when `SCREENSHOT_VARIANTS` names them. */
const LARGE_TEXT_VARIANTS: Variant[] = [
  { name: '320-large-text', width: 320, height: 640, colorScheme: 'light', fontScale: 2 },
  { name: '390-large-text', width: 390, height: 844, colorScheme: 'light', fontScale: 2 },
];

/** `height` replaces the viewport's, to show a long screen whole. */
export type CaptureOptions = { height?: number };

function getSelectedVariants(): Variant[] {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  if (!selectedNames) {
    return DEFAULT_VARIANTS;
  }
  const variants = [...DEFAULT_VARIANTS, ...LARGE_TEXT_VARIANTS];
  return variants.filter(({ name }) => selectedNames.includes(name));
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

async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await setWindowFontScale(page, fontScale);
  // The new layout mounts texts of its own, which must exist before they can be scaled.
  await takeStableScreenshot(page);
  await scaleTexts(page, fontScale);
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

/** A toast or sheet that disappears during a scan gives a false finding, so a second scan decides. */
async function findPersistentViolations(page: Page): Promise<string[]> {
  const violations = await findSeriousViolations(page);
  return violations.length > 0 ? findSeriousViolations(page) : [];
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
  for (const variant of getSelectedVariants()) {
    const { width, height, colorScheme, fontScale } = variant;
    await setColorScheme(page, colorScheme);
    await page.setViewportSize({ width, height: fixedHeight ?? height });
    if (fontScale) {
      await setFontScale(page, fontScale);
    }
    const fileName = `${name}-${variant.name}.png`;
    await writeFile(path.join(SCREENSHOT_DIRECTORY, fileName), await takeStableScreenshot(page));
    expect.soft(await findPersistentViolations(page), `axe findings in ${fileName}`).toEqual([]);
    if (fontScale) {
      await setFontScale(page, 1);
    }
  }
  await setColorScheme(page, 'light');
  await page.setViewportSize(initialViewport);
}
