export {
  createApiFailure,
  offlineFailure,
  timeoutFailure,
  type FakeRequest,
  type FakeRoutes,
} from './fakeApi';
export { renderScreen } from './renderScreen';
export { testCircle, testUser } from './session';
