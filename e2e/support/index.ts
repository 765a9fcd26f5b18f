export { expect } from '@playwright/test';

export { test } from './fixtures';
export { createCircle, createEmailAddress, joinCircle, readSignInCode, type TestUser } from './users';
