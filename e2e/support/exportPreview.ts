import { execFileSync } from 'node:child_process';

import { DEV_APP_DIRECTORY } from './paths';
import { API_PATH } from './previewServer';

/** Builds the browser preview. `E2E_REUSE_EXPORT=1` keeps the previous build. */
export default function exportPreview(): void {
  if (process.env.E2E_REUSE_EXPORT) {
    return;
  }
  execFileSync('npx', ['expo', 'export', '--platform=web', '--no-minify'], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', ROWAN_API_URL: API_PATH },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
