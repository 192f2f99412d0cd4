import type { ReactElement } from 'react';

import { Footnote } from '../../components/Footnote';
import type { Message } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { usePermissionMessage } from '../../components/permissions/usePermissionMessage';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useBarometerStatus } from '../../hooks/useBarometerStatus';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { CurrentPressureCard } from './CurrentPressureCard';
import { PressureHistoryCard } from './PressureHistoryCard';

const WAITING_MESSAGE: Message = {
  icon: 'spinner',
  tone: 'accent',
  title: 'Taking a reading',
  body: 'The phone’s pressure sensor needs a moment.',
};

const UNAVAILABLE_MESSAGE: Message = {
  icon: 'weather-partly-cloudy',
  tone: 'secondary',
  title: 'Not available on this phone',
  body: 'This phone has no pressure sensor, and everything else works without one.',
};

/** Why there is no current pressure; null while there is one. */
function useSensorMessage(): Message | null {
  const { deviceProfile, permissions } = useServices();
  const silentMessage: Message = {
    icon: 'weather-partly-cloudy',
    tone: 'warning',
    title: 'No pressure readings',
    body: deviceProfile.requiresMotionPermission
      ? 'Check that Motion & Fitness is turned on for Telltale.'
      : 'The sensor isn’t answering, so check that the phone’s sensors are turned on.',
    action: { label: 'Open settings', onPress: () => permissions.openSystemSettings('app') },
  };
  return {
    live: null,
    waiting: WAITING_MESSAGE,
    unavailable: UNAVAILABLE_MESSAGE,
    needsPermission: usePermissionMessage('motion'),
    silent: silentMessage,
  }[useBarometerStatus()];
}

export function BarometerScreen(): ReactElement {
  const message = useSensorMessage();
  const hasReadings = useStoreValue('barometer', ({ readings }) => readings.length > 0);
  return (
    <Screen title="Barometer" hasBackButton>
      <ScrollContent>
        {message && !hasReadings ? (
          <StateMessage {...message} />
        ) : (
          <>
            {message ? <Notice {...message} /> : <CurrentPressureCard />}
            <PressureHistoryCard />
            <Footnote>Readings are taken once a minute while the app is open.</Footnote>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
