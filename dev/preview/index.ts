import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { readLaunchOptions } from './launchOptions';
import { SimulatorPage } from './panel/SimulatorPage';
import { startPhone } from './phone/startPhone';

// One bundle serves two documents: the simulator page, and the phone in its iframe.
const launchOptions = readLaunchOptions();
if (launchOptions === null) {
  registerRootComponent(SimulatorPage);
} else {
  window.phoneStartup = startPhone(launchOptions);
}
