import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const DEV_APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/app');
export const PREVIEW_DIRECTORY = path.join(DEV_APP_DIRECTORY, 'dist');
export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
export const PYTHON_BIN_DIRECTORY = path.join(REPOSITORY_ROOT, 'server/.venv/bin');
