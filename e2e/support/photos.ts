import type { Page } from '@playwright/test';

import type { Translate } from '@/constants/locales';

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

/** Draws a landscape on a canvas. `hue`, from 0 to 360, makes pictures distinct. */
export async function drawPhoto(page: Page, hue: number): Promise<TestFile> {
  const dataUrl = await page.evaluate((skyHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d')!;
    const circles: [string, number, number, number][] = [
      [`hsl(${skyHue} 55% 80%)`, 600, 450, 800],
      ['#FFF4D6', 860, 300, 110],
      ['#8FB39B', 250, 1250, 760],
      ['#46706C', 1050, 1400, 800],
    ];
    for (const [color, x, y, radius] of circles) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
    return canvas.toDataURL('image/jpeg');
  }, hue);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: `photo-${hue}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Presses the button named `buttonName`, then picks `files` from the photo library. */
export async function pickPhotos(
  page: Page,
  t: Translate,
  buttonName: string,
  files: TestFile[],
): Promise<void> {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.library') }).click();
  await (await fileChooser).setFiles(files);
}
