import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useStoreValue } from '../../hooks/useStoreValue';
import { BluetoothGate } from './BluetoothGate';
import { LockScreenNotices } from './LockScreenNotices';
import { NearbyModules } from './NearbyModules';
import { RememberedModuleCard } from './RememberedModuleCard';

export function ModuleScreen(): ReactElement {
  const hasModule = useStoreValue('settings', (state) => state.rememberedModuleId !== null);
  return (
    <Screen title="Module" hasBackButton>
      <ScrollContent>
        {hasModule && <RememberedModuleCard />}
        <BluetoothGate>
          {hasModule && <LockScreenNotices />}
          <NearbyModules />
        </BluetoothGate>
      </ScrollContent>
    </Screen>
  );
}
