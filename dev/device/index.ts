import { createNativeAdapters } from '../../src/platform/native/createNativeAdapters';
import { startApp } from '../../src/shell/startApp';
import { FakeModuleLink } from '../simulator/FakeModuleLink';
import { SimulatedModule } from '../simulator/SimulatedModule';
import { getHeatCycleValues } from './getHeatCycleValues';

const moduleLink = new FakeModuleLink();
const adapters = { ...createNativeAdapters(), moduleLink };
const { clock } = adapters;
new SimulatedModule(moduleLink, [getHeatCycleValues]).startSending(clock, clock.getTimeMs());
startApp(adapters);
