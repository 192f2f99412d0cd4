import { SIMULATED_MODULE } from '../../../dev/simulator/FakeModuleLink';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { TestApp } from '../../../test/TestApp';

describe('a running scan', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await TestApp.launchApp();
    app.services.scan.startScan();
  });

  it('lists a module once, with its name and its latest signal strength', () => {
    app.adapters.moduleLink.setModulesInRange([{ ...SIMULATED_MODULE, name: null, rssiDbm: -70 }]);
    expect(app.services.stores.scan.getState().discoveredModules).toEqual([
      { ...SIMULATED_MODULE, rssiDbm: -70 },
    ]);
  });

  it.each([
    ['after 15 s', () => app.advanceTime(15_000)],
    ['in the background', () => app.lockPhone()],
    ['when Bluetooth is switched off', () => app.adapters.moduleLink.setBluetoothState('off')],
  ])('ends %s', async (_title, applyEvent) => {
    await applyEvent();
    expect(app.adapters.moduleLink.scanListeners.size).toBe(0);
  });
});

it('does not touch Bluetooth before the permission is granted', async () => {
  const adapters = createFakeAdapters();
  adapters.permissions.setPermissions({ bluetooth: 'requestable' });
  const app = await TestApp.launchApp(adapters);
  app.services.scan.startScan();
  const { stateListeners, scanListeners } = adapters.moduleLink;
  expect(stateListeners.size + scanListeners.size).toBe(0);
});
