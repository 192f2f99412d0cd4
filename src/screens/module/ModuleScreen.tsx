import type { ReactElement } from 'react';

import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { BluetoothGate } from './BluetoothGate';
import { LockScreenNotices } from './LockScreenNotices';
import { NearbyModules } from './NearbyModules';
import { RememberedModuleCard } from './RememberedModuleCard';

export function ModuleScreen(): ReactElement {
  const hasModule = useStoreValue('settings', (state) => state.rememberedModuleId !== null);
  const { requiresLocationForScan } = useServices().deviceProfile;
  const isScanBlocked = useStoreValue(
    'permissions',
    (state) => requiresLocationForScan && !state.isLocationServiceEnabled,
  );
  return (
    <Screen title="Module" hasBackButton>
      <ScrollContent>
        {hasModule && <RememberedModuleCard />}
        <BluetoothGate>
          {hasModule && <LockScreenNotices />}
          {isScanBlocked ? (
            <PermissionNotice
              problem="locationService"
              body="This version of Android finds Bluetooth modules only while location is on."
            />
          ) : (
            <NearbyModules />
          )}
        </BluetoothGate>
      </ScrollContent>
    </Screen>
  );
}
