import { createSystemClock } from './createSystemClock';

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => jest.useRealTimers());

it('returns the system time', () => {
  expect(createSystemClock().getTimeMs()).toBe(1_800_000_000_000);
});

it('runs an interval until it is stopped', () => {
  const callback = jest.fn();
  const stopInterval = createSystemClock().startInterval(callback, 1000);

  jest.advanceTimersByTime(2000);
  stopInterval();
  jest.advanceTimersByTime(2000);

  expect(callback).toHaveBeenCalledTimes(2);
});
