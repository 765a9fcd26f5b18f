export {
  createApiFailure,
  offlineFailure,
  timeoutFailure,
  type FakeRequest,
  type FakeRoutes,
} from './fakeApi';
export { renderRoutes, renderScreen } from './renderScreen';
export { testCircle, testUser } from './session';
