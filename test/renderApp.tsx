import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import type { Settings } from '../src/domain/settings/settings';
import type { DeviceProfile } from '../src/platform/DeviceProfile';
import type { PermissionSnapshot } from '../src/platform/Permissions';
import { AppProviders } from '../src/shell/AppProviders';
import { TAB_ROLE } from '../src/shell/TabBar';
import { createFakeAdapters, type FakeAdapters } from './fakes/createFakeAdapters';
import { DEVICE_PROFILES } from './fakes/deviceProfiles';
import { createFakeMap, type FakeMap } from './fakes/FakeMapView';
import { settlePromises } from './fakes/settlePromises';
import { TestApp } from './TestApp';

interface LaunchOptions {
  deviceProfile?: Partial<DeviceProfile>;
  /** Runs before the services start. */
  configureAdapters?(adapters: FakeAdapters): unknown;
}

/** Starts the services, without a screen, as the platform that Jest is running. */
export async function launchPhoneApp(options: LaunchOptions = {}): Promise<TestApp> {
  const profile = DEVICE_PROFILES[Platform.OS === 'ios' ? 'ios' : 'android'];
  const adapters = createFakeAdapters({ ...profile, ...options.deviceProfile });
  await options.configureAdapters?.(adapters);
  return TestApp.launchApp(adapters);
}

/** Runs something that happens outside React, such as a frame or a fix, and renders its effects. */
export async function runInAct(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await settlePromises();
  });
}

/** Mounts the real routes on the running services of `app`. */
export async function renderRoute(app: TestApp, route: string): Promise<FakeMap> {
  const map = createFakeMap();
  const Providers = ({ children }: PropsWithChildren) => (
    <AppProviders services={app.services} MapView={map.MapView}>
      {children}
    </AppProviders>
  );
  renderRouter('./app', { initialUrl: route, wrapper: Providers });
  await runInAct(() => undefined);
  return map;
}

/** A fresh install, opened at `route`. */
export async function renderApp(
  route: string,
  options?: LaunchOptions,
): Promise<{ app: TestApp; map: FakeMap }> {
  const app = await launchPhoneApp(options);
  return { app, map: await renderRoute(app, route) };
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await runInAct(() => undefined);
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}

export function openTab(name: string): Promise<void> {
  return runInAct(() => fireEvent.press(getTab(name)));
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens `route` with a module connected, before its first frame. */
export async function renderConnectedApp(route: string): Promise<TestApp> {
  const { app } = await renderApp(route);
  await runInAct(() => app.connectModule());
  return app;
}

export function renderAppWithPermissions(route: string, permissions: Partial<PermissionSnapshot>) {
  return renderApp(route, {
    configureAdapters: (adapters) => adapters.permissions.setPermissions(permissions),
  });
}

export function getSettings(app: TestApp): Settings {
  return app.services.stores.settings.getState();
}
