import type { ReactElement } from 'react';

import { Footnote } from '../../components/Footnote';
import { PermissionStateMessage } from '../../components/permissions/PermissionStateMessage';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useBarometerStatus } from '../../hooks/useBarometerStatus';
import { useServices } from '../../hooks/useServices';
import { CurrentPressureCard } from './CurrentPressureCard';
import { PressureHistoryCard } from './PressureHistoryCard';

function BarometerContent(): ReactElement {
  const { deviceProfile, permissions } = useServices();
  switch (useBarometerStatus()) {
    case 'live':
      return (
        <>
          <CurrentPressureCard />
          <PressureHistoryCard />
          <Footnote>Readings are taken once a minute while the app is open.</Footnote>
        </>
      );
    case 'waiting':
      return (
        <StateMessage
          icon="spinner"
          title="Taking the first reading"
          body="The phone’s pressure sensor needs a moment."
        />
      );
    case 'unavailable':
      return (
        <StateMessage
          icon="weather-partly-cloudy"
          tone="secondary"
          title="Not available on this phone"
          body="This phone has no pressure sensor, and everything else works without one."
        />
      );
    case 'needsPermission':
      return <PermissionStateMessage problem="motion" />;
    case 'silent':
      return (
        <StateMessage
          icon="weather-partly-cloudy"
          tone="warning"
          title="No pressure readings"
          body={
            deviceProfile.requiresMotionPermission
              ? 'Check that Motion & Fitness is turned on for Telltale.'
              : 'The sensor isn’t answering, so check that the phone’s sensors are turned on.'
          }
          action={{ label: 'Open settings', onPress: () => permissions.openSystemSettings('app') }}
        />
      );
  }
}

export function BarometerScreen(): ReactElement {
  return (
    <Screen title="Barometer" hasBackButton>
      <ScrollContent>
        <BarometerContent />
      </ScrollContent>
    </Screen>
  );
}
