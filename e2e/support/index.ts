export { expect } from '@playwright/test';

export { test } from './fixtures';
export { completeProfileSetup, signInWithCode } from './signIn';
export {
  createCircle,
  createEmailAddress,
  joinCircle,
  readSignInCode,
  type TestUser,
} from './users';
