import { test as baseTest, expect } from '@playwright/test';

import type { Locale, Translate } from '@/constants/locales';
import { translators } from '@/lib/i18n/translators';

import { startApiServer, type ApiServer, type ServerOptions } from './apiServer';
import { trackMediaQueries } from './colorScheme';
import { startPreviewServer } from './previewServer';
import { captureScreenshots, type CaptureOptions } from './screenshots';
import { createEmailAddress, createSession, type TestUser } from './users';

const DEMO_EMAILS = { en: 'anna@example.com', ru: 'olga@example.com' };
const DISPLAY_NAMES = { en: 'Anna Smith', ru: 'Ольга Орлова' };

export type TestOptions = { appLocale: Locale };

type OpenAppOptions = { user: TestUser; circleId?: string; path?: string };

type TestFixtures = {
  t: Translate;
  /** Creates a user with a complete profile. `profile` holds fields of `PATCH /me`. */
  createUser: (profile?: Record<string, unknown>) => Promise<TestUser>;
  /** The owner of the demo family in `appLocale`. Requires `hasDemoData`. */
  demo: { user: TestUser; circleId: string };
  /** Opens the app signed in, replacing any earlier session and its cache. */
  openApp: (options: OpenAppOptions) => Promise<void>;
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
};

type WorkerFixtures = { server: ApiServer; previewUrl: string };

export const test = baseTest.extend<TestOptions & TestFixtures, ServerOptions & WorkerFixtures>({
  appLocale: ['en', { option: true }],
  hasDemoData: [false, { option: true, scope: 'worker' }],
  serverEntry: ['dev', { option: true, scope: 'worker' }],

  server: [
    async ({ hasDemoData, serverEntry }, provide) => {
      const server = await startApiServer({ hasDemoData, serverEntry });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const previewServer = await startPreviewServer(server.url);
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  page: async ({ page, server }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await trackMediaQueries(page);
    await provide(page);
    await server.setClock(null);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  t: ({ appLocale }, provide) => provide(translators[appLocale]),

  createUser: ({ server, appLocale }, provide) =>
    provide(async (profile) => {
      const user = await createSession(server, createEmailAddress());
      await user.api.patch('/me', {
        display_name: DISPLAY_NAMES[appLocale],
        locale: appLocale,
        country: 'GB',
        time_zone: 'Europe/London',
        email_on: true,
        ...profile,
      });
      return user;
    }),

  demo: async ({ server, appLocale }, provide) => {
    const user = await createSession(server, DEMO_EMAILS[appLocale]);
    const circles = await user.api.get<{ id: string; type: string }[]>('/circles');
    const [family] = circles.filter(({ type }) => type === 'family');
    await provide({ user, circleId: family.id });
  },

  openApp: ({ page }, provide) =>
    provide(async ({ user, circleId, path = '/' }) => {
      // Any static file gives access to the origin's storage without starting the app.
      await page.goto('/metadata.json');
      await page.evaluate(
        (session) => {
          localStorage.clear();
          localStorage.setItem('rowan.token', session.token);
          if (session.circleId) {
            localStorage.setItem('rowan.activeCircleId', session.circleId);
          }
        },
        { token: user.token, circleId },
      );
      await page.goto(path);
    }),

  capture: ({ page, appLocale }, provide) =>
    provide((name, options) => captureScreenshots(page, `${name}-${appLocale}`, options)),
});
