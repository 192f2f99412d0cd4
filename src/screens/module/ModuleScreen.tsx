import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { LockScreenNotices } from './LockScreenNotices';
import { NearbyModules } from './NearbyModules';
import { RememberedModuleCard } from './RememberedModuleCard';
import { useBluetoothMessage } from './useBluetoothMessage';

function ScanSection(): ReactElement {
  const { requiresLocationForScan } = useServices().deviceProfile;
  const isScanBlocked = useStoreValue(
    'permissions',
    (state) => requiresLocationForScan && !state.isLocationServiceEnabled,
  );
  return isScanBlocked ? (
    <PermissionNotice
      problem="locationService"
      body="This version of Android finds Bluetooth modules only while location is on."
    />
  ) : (
    <NearbyModules />
  );
}

export function ModuleScreen(): ReactElement {
  const hasModule = useStoreValue('settings', (state) => state.rememberedModuleId !== null);
  const bluetoothMessage = useBluetoothMessage();
  const BluetoothMessage = hasModule ? Notice : StateMessage;
  return (
    <Screen title="Module" hasBackButton>
      <ScrollContent>
        {bluetoothMessage && <BluetoothMessage {...bluetoothMessage} />}
        {hasModule && <RememberedModuleCard />}
        {hasModule && !bluetoothMessage && <LockScreenNotices />}
        {!bluetoothMessage && <ScanSection />}
      </ScrollContent>
    </Screen>
  );
}
