import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { createServices, type Services } from '../services/createServices';
import { AppProviders } from './AppProviders';

/** Starts the services first: when the OS launches the app for an event, no screen ever mounts. */
export function startApp(adapters: PlatformAdapters): Services {
  const services = createServices(adapters);
  const routes = require.context('../../app');

  function App(): ReactElement {
    return (
      <AppProviders services={services} MapView={adapters.MapView}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
  return services;
}
