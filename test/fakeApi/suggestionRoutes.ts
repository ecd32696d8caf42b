import type {FakeRoutes} from './fakeRoute';

export function createSuggestionBackend() {
  const routes: FakeRoutes = {};
  return {routes};
}
