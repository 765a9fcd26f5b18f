import type { Page } from '@playwright/test';

const EVENT_NAME = 'e2e-color-scheme-change';

/**
 * Chromium drops a media query's change event if a render reads the query before the next frame.
 * This lets `setColorScheme` repeat the event. Call it before the page loads.
 */
export async function trackMediaQueries(page: Page): Promise<void> {
  await page.addInitScript((eventName) => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (media) => {
      const query = matchMedia(media);
      window.addEventListener(eventName, () => {
        query.dispatchEvent(new MediaQueryListEvent('change', { media, matches: query.matches }));
      });
      return query;
    };
  }, EVENT_NAME);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((eventName) => window.dispatchEvent(new Event(eventName)), EVENT_NAME);
}
