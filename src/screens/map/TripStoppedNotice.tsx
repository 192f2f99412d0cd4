import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Notice } from '../../components/Notice';
import type { Trip } from '../../domain/trips/trip';
import { useServices } from '../../hooks/useServices';

const DISPLAY_DURATION_MS = 8000;

interface TripStoppedNoticeProps {
  /** Null if the recording had no points. */
  trip: Trip | null;
  onClose: () => void;
}

/** Says what became of the recording, and closes itself. */
export function TripStoppedNotice({ trip, onClose }: TripStoppedNoticeProps): ReactElement {
  const { clock } = useServices();
  const closeNotice = useEffectEvent(onClose);
  useEffect(() => clock.startInterval(() => closeNotice(), DISPLAY_DURATION_MS), [clock, trip]);

  if (trip === null) {
    return (
      <Notice
        icon="crosshairs-off"
        title="Nothing was recorded"
        body="The phone had no GPS position, so there is no trip to keep."
      />
    );
  }
  return (
    <Notice
      icon="check"
      tone="success"
      title="Trip finished"
      body={`“${trip.name}” is in Trips.`}
      action={{ label: 'Open replay', onPress: () => router.navigate(`/trips/${trip.id}`) }}
    />
  );
}
