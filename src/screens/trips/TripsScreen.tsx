import { groups } from 'd3-array';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { SectionList } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { useContentStyle } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { StateMessage } from '../../components/StateMessage';
import type { Trip } from '../../domain/trips/trip';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { RenameTripDialog } from './RenameTripDialog';
import { type RowRef, TripRow } from './TripRow';

function NoTripsMessage(): ReactElement {
  const databaseStatus = useStoreValue('storage', (state) => state.databaseStatus);
  const isRecording = useStoreValue('trips', ({ recording }) => recording !== null);
  if (databaseStatus === 'opening') {
    return <StateMessage icon="spinner" title="Loading trips" body="This takes a moment." />;
  }
  if (databaseStatus !== 'open') {
    return (
      <StateMessage
        icon="database-alert-outline"
        tone="warning"
        title="Trips are unavailable"
        body="Telltale can’t open its saved data right now."
        action={{ label: 'See what to do', onPress: () => router.navigate('/saved-data') }}
      />
    );
  }
  return (
    <StateMessage
      icon="map-marker-path"
      title={isRecording ? 'Recording your first trip' : 'Your logbook'}
      body={
        isRecording
          ? 'It appears here when you stop it on the map.'
          : 'No trips yet — tap record on the map.'
      }
      action={{ label: 'Open the map', onPress: () => router.navigate('/map') }}
    />
  );
}

function groupByMonth(trips: Trip[]): { key: string; data: Trip[] }[] {
  return groups(trips, (trip) => format(trip.startedAtMs, 'MMMM yyyy')).map(([key, data]) => ({
    key,
    data,
  }));
}

export function TripsScreen(): ReactElement {
  const services = useServices();
  const trips = useStoreValue('trips', (state) => state.trips);
  const sections = useMemo(() => groupByMonth(trips), [trips]);
  const swipedRowRef = useRef<RowRef>(null);
  const [tripToRename, setTripToRename] = useState<Trip | null>(null);
  const [tripToDelete, setTripToDelete] = useState<Trip | null>(null);

  function deleteTrip(trip: Trip): void {
    services.trips.deleteTrip(trip.id);
    setTripToDelete(null);
  }

  return (
    <Screen title="Trips">
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TripRow
            swipedRowRef={swipedRowRef}
            trip={item}
            onRename={setTripToRename}
            onDelete={setTripToDelete}
          />
        )}
        renderSectionHeader={({ section }) => <SectionHeader title={section.key} />}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={NoTripsMessage}
        ListFooterComponent={
          trips.length > 0 ? (
            <Footnote>Swipe a trip to the left to rename or delete it.</Footnote>
          ) : null
        }
        ListFooterComponentStyle={{ marginTop: SPACING.md }}
        contentContainerStyle={useContentStyle()}
      />
      {tripToRename && (
        <RenameTripDialog trip={tripToRename} onClose={() => setTripToRename(null)} />
      )}
      {tripToDelete && (
        <Dialog
          title="Delete this trip?"
          body={`“${tripToDelete.name}” and its track are deleted for good.`}
          confirmButton={{
            label: 'Delete trip',
            variant: 'alarm',
            onPress: () => deleteTrip(tripToDelete),
          }}
          onCancel={() => setTripToDelete(null)}
        />
      )}
    </Screen>
  );
}
