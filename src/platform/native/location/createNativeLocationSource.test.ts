import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { settlePromises } from '../../../../test/fakes/settlePromises';
import { createNativeLocationSource } from './createNativeLocationSource';

let mockTaskOptions: Location.LocationTaskOptions | null = null;

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  startLocationUpdatesAsync: jest.fn(async (_taskName, options) => {
    mockTaskOptions = options;
  }),
  hasStartedLocationUpdatesAsync: async () => mockTaskOptions !== null,
  async stopLocationUpdatesAsync() {
    if (mockTaskOptions === null) throw new Error('Task not found');
    mockTaskOptions = null;
  },
}));

function createLocation(timestamp: number): Location.LocationObject {
  const coords = { latitude: 50, longitude: -4, speed: 1, heading: 10, accuracy: 5 };
  return { timestamp, coords: { ...coords, altitude: 0, altitudeAccuracy: 0 } };
}

function createHarness() {
  const source = createNativeLocationSource();
  const listener = jest.fn(async (): Promise<void> => undefined);
  const removeListener = source.addFixListener(listener);
  const [taskName, executor] = jest.mocked(defineTask).mock.calls[0];

  function executeTask(data: unknown): Promise<unknown> {
    return executor({ data, error: null, executionInfo: { eventId: '1', taskName } });
  }

  return { source, listener, removeListener, taskName, executeTask };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockTaskOptions = null;
});

describe('background task', () => {
  it('delivers a batch to the listener', async () => {
    const { listener, executeTask } = createHarness();

    await executeTask({ locations: [createLocation(1000), createLocation(2000)] });

    expect(listener.mock.calls).toMatchObject([[[{ timestampMs: 1000 }, { timestampMs: 2000 }]]]);
  });

  it('does not finish before the listener has', async () => {
    const { listener, executeTask } = createHarness();
    listener.mockReturnValue(new Promise(jest.fn()));
    const onFinish = jest.fn();

    void executeTask({ locations: [createLocation(1000)] }).then(onFinish);
    await settlePromises();

    expect(onFinish).not.toHaveBeenCalled();
  });

  it.each([null, {}])('ignores an error event with data=%j', async (data) => {
    const { listener, executeTask } = createHarness();

    await executeTask(data);

    expect(listener).not.toHaveBeenCalled();
  });

  it('skips a removed listener', async () => {
    const { listener, removeListener, executeTask } = createHarness();
    removeListener();

    await executeTask({ locations: [createLocation(1000)] });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('foreground updates', () => {
  it('deliver each location to the listener', async () => {
    const { source, listener } = createHarness();
    await source.startForegroundUpdates();

    jest.mocked(Location.watchPositionAsync).mock.calls[0][1](createLocation(1000));

    expect(listener.mock.calls).toMatchObject([[[{ timestampMs: 1000 }]]]);
  });
});

describe('background updates', () => {
  it('start the task that was defined', async () => {
    const { source, taskName } = createHarness();

    await source.startBackgroundUpdates('navigation');

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.anything());
  });

  it('in navigation mode, request a fix every second even from a stationary phone', async () => {
    await createHarness().source.startBackgroundUpdates('navigation');

    expect(mockTaskOptions).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it.each(['navigation', 'lowPower'] as const)(
    'in %s mode, hold the foreground service',
    async (mode) => {
      await createHarness().source.startBackgroundUpdates(mode);

      expect(mockTaskOptions?.foregroundService).toBeDefined();
    },
  );

  it('stop although an earlier process started them', async () => {
    mockTaskOptions = {};

    await createHarness().source.stopBackgroundUpdates();

    expect(mockTaskOptions).toBeNull();
  });

  it('stop without an error when none are running', async () => {
    await expect(createHarness().source.stopBackgroundUpdates()).resolves.toBeUndefined();
  });

  it('keep running when a start follows a stop that has not finished', async () => {
    const { source } = createHarness();
    await source.startBackgroundUpdates('lowPower');

    await Promise.all([
      source.stopBackgroundUpdates(),
      source.startBackgroundUpdates('navigation'),
    ]);

    expect(mockTaskOptions).not.toBeNull();
  });
});
