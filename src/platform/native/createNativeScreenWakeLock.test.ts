import { createNativeScreenWakeLock } from './createNativeScreenWakeLock';

const mockActiveTags = new Set<string>();
let mockHasActivity = true;

jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag: string) {
    if (!mockHasActivity) throw new Error('The current activity is no longer available');
    mockActiveTags.add(tag);
  },
  async deactivateKeepAwake(tag: string) {
    if (!mockHasActivity) throw new Error('The current activity is no longer available');
    mockActiveTags.delete(tag);
  },
}));

beforeEach(() => {
  mockActiveTags.clear();
  mockHasActivity = true;
});

it('keeps the screen on after acquireWakeLock', async () => {
  await createNativeScreenWakeLock().acquireWakeLock();

  expect(mockActiveTags.size).toBe(1);
});

it('releases the tag that it acquired', async () => {
  const wakeLock = createNativeScreenWakeLock();
  await wakeLock.acquireWakeLock();

  await wakeLock.releaseWakeLock();

  expect(mockActiveTags.size).toBe(0);
});

it.each(['acquireWakeLock', 'releaseWakeLock'] as const)(
  'resolves %s while no Activity exists',
  async (methodName) => {
    mockHasActivity = false;

    await expect(createNativeScreenWakeLock()[methodName]()).resolves.toBeUndefined();
  },
);
