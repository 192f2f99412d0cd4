import { armAtOrigin, getWatchState, launchArmedApp, sendFixesAt } from '../support/anchorActions';
import { ORIGIN, type TestApp } from '../TestApp';
import { DAMAGED_TEXTS, restartWithItem } from './damagedItems';

const WATCH_KEY = 'telltale.anchorWatch';

let app: TestApp;

beforeEach(async () => {
  app = await launchArmedApp();
  app.services.anchor.setRadius(25);
});

function getWatch() {
  return app.services.stores.anchorWatch.getState();
}

function listPostedTitles() {
  return app.adapters.notifier.postedAlerts.map(({ title }) => title);
}

/** The OS relaunches the app on the present watch with `changes` applied. */
function restartWithChanges(changes: object) {
  const text = JSON.stringify({ state: { ...getWatch(), ...changes }, version: 1 });
  return restartWithItem(app, WATCH_KEY, text, 'os');
}

it('posts nothing for an intact watch', async () => {
  await restartWithChanges({});
  expect(listPostedTitles()).toEqual([]);
});

it('keeps the valid fields beside a damaged one', async () => {
  const expectedWatch = getWatch();
  await restartWithChanges({ armed: { ...expectedWatch.armed, outsideFixCount: 'two' } });
  expect(getWatch()).toEqual(expectedWatch);
});

describe.each([{ radiusM: 0 }, { armed: 7 }, { armed: undefined }, { armed: { drift: {} } }])(
  'a watch with a valid anchor point and %p',
  (changes) => {
    beforeEach(() => restartWithChanges(changes));

    it('stays armed without a false alarm', async () => {
      await app.advanceTime(29_000);
      expect(getWatchState(app)).toBe('armed');
    });

    it('raises GPS lost within the timeout', async () => {
      await app.advanceTime(30_000);
      expect(app.adapters.alarmPlayer.playingLoop).toBe('gpsLost');
    });

    it('detects drift', async () => {
      await sendFixesAt(app, 60, 2);
      expect(app.adapters.alarmPlayer.playingLoop).toBe('siren');
    });

    it('is reported', () => {
      expect(listPostedTitles()).toEqual(['Check the anchor watch']);
    });

    it('loses its notification at Disarm', () => {
      app.services.anchor.disarmAnchorWatch();
      expect(app.adapters.notifier.shownById.size).toBe(0);
    });
  },
);

describe.each([null, { lat: 43.05 }])('an armed watch with the anchor point %j', (anchor) => {
  beforeEach(() => restartWithChanges({ anchor }));

  it('is off and keeps its radius', () => {
    expect(getWatch()).toEqual({ anchor: null, radiusM: 25, armed: null });
  });

  it('is reported once across launches', async () => {
    await app.restartApp();
    expect(listPostedTitles()).toEqual(['Anchor watch is off']);
  });

  it('loses its notification when it is armed again', async () => {
    await app.restartApp();
    await armAtOrigin(app);
    expect([...app.adapters.notifier.shownById.values()]).toMatchObject([{ kind: 'status' }]);
  });
});

it.each(DAMAGED_TEXTS)('reports the stored text %j as a watch that is off', async (text) => {
  await restartWithItem(app, WATCH_KEY, text);
  expect(listPostedTitles()).toEqual(['Anchor watch is off']);
});

describe('a damaged watch that was off', () => {
  beforeEach(() => restartWithChanges({ radiusM: 0, armed: null }));

  it('stays off and keeps its anchor point', () => {
    expect(getWatch()).toEqual({ anchor: ORIGIN, radiusM: 40, armed: null });
  });

  it('is not reported', () => {
    expect(listPostedTitles()).toEqual([]);
  });
});

describe('a watch whose read fails', () => {
  beforeEach(async () => {
    const getItem = jest.spyOn(app.adapters.keyValueStorage, 'getItem');
    getItem.mockRejectedValue(new Error('I/O error'));
    await app.restartApp();
    getItem.mockRestore();
  });

  it('is reported as off', () => {
    expect(listPostedTitles()).toEqual(['Anchor watch is off']);
  });

  it('resumes at the next launch', async () => {
    await app.restartApp();
    expect(getWatchState(app)).toBe('armed');
  });
});
