import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import type { Trip } from '../../domain/trips/trip';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';

export function ExportControl({ trip }: { trip: Trip }): ReactElement {
  const exportService = useServices().export;
  const state = useStoreValue('export', (exportState) => exportState);
  // Leaving the screen ends the export, so that no share sheet opens over another screen.
  useEffect(() => () => exportService.cancelExport(), [exportService]);

  if (state.status === 'writing') {
    const progressText = `Exporting… ${Math.round(state.progressRatio * 100)} %`;
    return (
      <View accessible role="progressbar" aria-label={progressText} style={styles.progress}>
        <AppText variant="figure">{progressText}</AppText>
        <ProgressBar ratio={state.progressRatio} />
      </View>
    );
  }
  const exportTrip = (): void => void exportService.exportTrip(trip);
  if (state.status === 'failed') {
    return (
      <Notice
        icon="alert"
        title="The export failed"
        body={`Check the phone’s free storage. Details: ${state.cause}`}
        action={{ label: 'Try again', onPress: exportTrip }}
      />
    );
  }
  return (
    <Button
      label="Export CSV"
      icon="export-variant"
      size="underWay"
      isDisabled={state.status === 'sharing'}
      onPress={exportTrip}
    />
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: TOUCH_TARGET.underWay, justifyContent: 'center', gap: SPACING.sm },
});
