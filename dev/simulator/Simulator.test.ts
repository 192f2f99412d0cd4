import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { SCENARIOS } from './scenarios';
import { Simulator } from './Simulator';

it.each([0, 2000])('runs the event of second 0 after a lead-in of %d ms', async (leadInMs) => {
  const adapters = createFakeAdapters();
  const startTimeMs = adapters.clock.getTimeMs() + leadInMs;
  const simulator = new Simulator(adapters, SCENARIOS.anchorGpsLoss, startTimeMs);

  simulator.startSimulation();
  await adapters.clock.advanceTime(leadInMs);

  expect(simulator.hasGpsSignal).toBe(false);
});
