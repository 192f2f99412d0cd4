import { scaleLinear } from 'd3-scale';

import type { EngineProfile } from '../simulator/SimulatedEngine';

const CYCLE_SECONDS = 300;
const getCoolantC = scaleLinear([0, 120, 180, 210, 270], [80, 80, 98, 98, 80]).clamp(true);

/** A phone has no simulator panel, so the engine overheats by itself once in each cycle. */
export const getHeatCycleValues: EngineProfile = (seconds) => ({
  coolantC: getCoolantC(seconds % CYCLE_SECONDS),
});
