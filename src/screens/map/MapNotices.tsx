import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { BackgroundFailureNotice } from '../../components/permissions/BackgroundFailureNotice';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getBackgroundLocationProblem } from '../../store/permissionState';
import { RADIUS, SPACING } from '../../theme/metrics';

function MapHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Panel style={styles.hint}>
      <Icon name={icon} size={16} />
      <AppText variant="caption" aria-live="polite" style={styles.hintText}>
        {text}
      </AppText>
    </Panel>
  );
}

/** The one most important remark about the map or the recording, if there is any. */
export function MapNotices({
  isHeadingMissing,
}: {
  isHeadingMissing: boolean;
}): ReactElement | null {
  const hasImagery = useServices().deviceProfile.mapProvider !== null;
  const problem = useStoreValue('permissions', getBackgroundLocationProblem);
  const recordingTripId = useStoreValue('trips', ({ recording }) => recording?.trip.id ?? null);
  const [warnedTripId, setWarnedTripId] = useState<string | null>(null);
  const isRecording = recordingTripId !== null;
  const hasBackgroundFailed = useStoreValue('position', (state) => state.hasBackgroundStartFailed);
  const hasPins = useStoreValue('pins', ({ pins }) => pins.length > 0);

  if (problem !== null && problem !== 'backgroundLocation')
    return <PermissionNotice problem={problem} />;
  if (isRecording && hasBackgroundFailed) return <BackgroundFailureNotice />;
  if (isRecording && problem === 'backgroundLocation' && warnedTripId !== recordingTripId) {
    return (
      <PermissionNotice
        problem={problem}
        tone="warning"
        title="Recording may pause when locked"
        body="Allow location all the time, or the trip can have gaps."
        onDismiss={() => setWarnedTripId(recordingTripId)}
      />
    );
  }
  if (isHeadingMissing)
    return <MapHint icon="compass-off-outline" text="No heading, so north is up" />;
  if (hasImagery && !hasPins && !isRecording) {
    return <MapHint icon="map-marker-plus-outline" text="Press and hold the map to drop a pin" />;
  }
  return null;
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm - 2,
    borderRadius: RADIUS.tile,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
});
