import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { TestApp } from '../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  const adapters = createFakeAdapters();
  adapters.permissions.setPermissions({ notifications: 'requestable', location: 'denied' });
  app = await TestApp.launchApp(adapters);
});

function getPermissions() {
  return app.services.stores.permissions.getState();
}

it('shows no prompt at launch', () => {
  expect(app.adapters.permissions.requestedNames).toEqual([]);
});

it.each(['granted', 'denied'] as const)('publishes the prompt answer %s', async (answer) => {
  app.adapters.permissions.promptAnswer = answer;
  await app.services.permissions.resolveProblem('notifications');
  expect(getPermissions().notifications).toBe(answer);
});

it.each([
  ['location', 'app'],
  ['preciseLocation', 'app'],
  ['locationService', 'locationServices'],
] as const)('resolves %s without a prompt on the settings page %s', async (problem, page) => {
  await app.services.permissions.resolveProblem(problem);
  expect(app.adapters.permissions.openedPages).toEqual([page]);
});

it('reads a change from system settings on foreground entry', async () => {
  await app.lockPhone();
  app.adapters.permissions.setPermissions({ location: 'granted' });
  await app.unlockPhone();
  expect(getPermissions().location).toBe('granted');
});

it('notices within 5 s that location was switched off in the foreground', async () => {
  app.adapters.permissions.setPermissions({ isLocationServiceEnabled: false });
  await app.advanceTime(5000);
  expect(getPermissions().isLocationServiceEnabled).toBe(false);
});
