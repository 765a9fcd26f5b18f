import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

const STYLE_ID = 'e2e-font-scale';

/** Runs in the page. Returns a CSS rule for each text, with its font size and line height scaled. */
function createScaledTextRules(fontScale: number): string {
  // These props never reach the DOM, so they are read from the element's React fiber.
  function getMultiplier(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  const texts = document.querySelectorAll('[dir="auto"], input, textarea');
  return Array.from(texts, (element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = getMultiplier(element);
    element.setAttribute('data-text-index', String(index));
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${multiplier}) !important;
      line-height: calc(${lineHeight} * ${multiplier}) !important;
    }`;
  }).join('\n');
}

/** Scales the texts now on the page as a phone's text size setting does. 1 restores them. */
export async function scaleTexts(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((id) => document.getElementById(id)?.remove(), STYLE_ID);
  if (fontScale !== 1) {
    const content = await page.evaluate(createScaledTextRules, fontScale);
    const style = await page.addStyleTag({ content });
    await style.evaluate((element: HTMLElement, id) => (element.id = id), STYLE_ID);
  }
}

/** Sets the `fontScale` of `useWindowDimensions`, through dev/app/standIns/fontScale.ts. */
export async function setWindowFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    document.documentElement.style.setProperty('--font-scale', String(scale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}
