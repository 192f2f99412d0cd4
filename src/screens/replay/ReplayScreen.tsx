import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Message } from '../../components/Message';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import type { Trip } from '../../domain/trips/trip';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ReplayPlayer } from './ReplayPlayer';
import { useReplayTrack } from './useReplayTrack';

const LOADING_MESSAGE: Message = {
  icon: 'spinner',
  title: 'Loading the trip',
  body: 'A long trip takes a moment.',
};

const MISSING_MESSAGE: Message = {
  icon: 'map-marker-question-outline',
  title: 'Trip not found',
  body: 'This trip is no longer on the phone.',
  action: { label: 'See all trips', onPress: () => router.dismissTo('/trips') },
};

function ReplayMessage(message: Message): ReactElement {
  return (
    <ScrollContent>
      <StateMessage {...message} />
    </ScrollContent>
  );
}

function TripReplay({ trip }: { trip: Trip }): ReactElement {
  const { track, retryLoad } = useReplayTrack(trip.id);
  if (track === 'loading') return <ReplayMessage {...LOADING_MESSAGE} />;
  if (track === 'failed') {
    return (
      <ReplayMessage
        icon="database-alert-outline"
        tone="warning"
        title="Can’t read this trip"
        body="Its track couldn’t be read from the phone’s storage."
        action={{ label: 'Retry', onPress: retryLoad }}
      />
    );
  }
  return <ReplayPlayer trip={trip} track={track} />;
}

export function ReplayScreen(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const trip = useStoreValue('trips', ({ trips }) => trips.find(({ id }) => id === tripId));
  const isOpening = useStoreValue('storage', ({ databaseStatus }) => databaseStatus === 'opening');
  return (
    <Screen title={trip?.name ?? 'Replay'} hasBackButton>
      {trip ? (
        <TripReplay key={trip.id} trip={trip} />
      ) : (
        <ReplayMessage {...(isOpening ? LOADING_MESSAGE : MISSING_MESSAGE)} />
      )}
    </Screen>
  );
}
