import { SIMULATED_MODULE } from '../../dev/simulator/FakeModuleLink';
import type { Services } from '../../src/services/createServices';
import { sendFixesAt } from '../support/anchorActions';
import { ORIGIN } from '../TestApp';
import { describeApp } from './describeApp';
import { launchBusyApp } from './launchBusyApp';

/** Binds an action to the state at the first tap, as the closure of a rendered button does. */
type BindAction = (services: Services) => () => unknown;

const PIN_FIELDS = { name: 'Buoy', note: '', icon: 'generic' } as const;

const ACTIONS: Record<string, BindAction> = {
  acknowledgeFault: ({ faults, stores }) =>
    faults.acknowledgeFault.bind(faults, stores.faults.getState().currentFaults[0].id),
  armAnchorWatch: ({ anchor }) => {
    anchor.disarmAnchorWatch();
    return anchor.armAnchorWatch.bind(anchor);
  },
  changeSettings: ({ settings }) => settings.changeSettings.bind(settings, { theme: 'light' }),
  connectModule: ({ module }) => module.connectModule.bind(module, SIMULATED_MODULE),
  deleteAllData: ({ storage }) => storage.deleteAllData.bind(storage),
  deletePin: ({ pins, stores }) => pins.deletePin.bind(pins, stores.pins.getState().pins[0].id),
  deleteTrip: ({ stores, trips }) =>
    trips.deleteTrip.bind(trips, stores.trips.getState().trips[0].id),
  disarmAnchorWatch: ({ anchor }) => anchor.disarmAnchorWatch.bind(anchor),
  disconnectModule: ({ module }) => module.disconnectModule.bind(module),
  exportTrip: ({ export: exporter, stores }) =>
    exporter.exportTrip.bind(exporter, stores.trips.getState().trips[0]),
  forgetModule: ({ module }) => module.forgetModule.bind(module),
  loadStoredData: ({ storage }) => storage.loadStoredData.bind(storage),
  reconnectModule: ({ module }) => module.reconnectModule.bind(module),
  renameTrip: ({ stores, trips }) =>
    trips.renameTrip.bind(trips, stores.trips.getState().trips[0].id, 'Home'),
  resolveProblem: ({ permissions, stores }) => {
    stores.permissions.setState({ notifications: 'requestable' });
    return permissions.resolveProblem.bind(permissions, 'notifications');
  },
  savePin: ({ pins }) => pins.savePin.bind(pins, pins.createDraftPin(ORIGIN), PIN_FIELDS),
  selectEngine: ({ engine }) => engine.selectEngine.bind(engine, 0),
  setAnchorAtBoat: ({ anchor }) => anchor.setAnchorAtBoat.bind(anchor),
  silenceAnchorAlarm: ({ anchor }) => anchor.silenceAnchorAlarm.bind(anchor),
  startScan: ({ scan }) => scan.startScan.bind(scan),
  startTestAlarm: ({ alarm }) => alarm.startTestAlarm.bind(alarm),
  startTrip: ({ recording }) => recording.startTrip.bind(recording),
  stopScan: ({ scan }) => {
    scan.startScan();
    return scan.stopScan.bind(scan);
  },
  stopTrip: ({ recording }) => recording.stopTrip.bind(recording),
};

async function describeAfterCalls(bindAction: BindAction, callCount: number) {
  const app = await launchBusyApp();
  await sendFixesAt(app, 60, 2);
  const runAction = bindAction(app.services);
  await Promise.all(Array.from({ length: callCount }, () => runAction()));
  await app.advanceTime(1000);
  return describeApp(app);
}

it.each(Object.entries(ACTIONS))('treats two calls of %s as one', async (_name, bindAction) => {
  expect(await describeAfterCalls(bindAction, 2)).toEqual(await describeAfterCalls(bindAction, 1));
});
