import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSlider } from '../../components/AppSlider';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { StepButton } from '../../components/StepButton';
import { formatMeters } from '../../domain/anchor/anchorText';
import { MAXIMUM_RADIUS_M, MINIMUM_RADIUS_M } from '../../domain/anchor/anchorWatch';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';

const RADIUS_STEP_M = 5;

interface RadiusControlProps {
  radiusM: number;
  /** Reports the slider's value during a drag, and null when the drag ends. */
  onDraftChange: (radiusM: number | null) => void;
}

export function RadiusControl({ radiusM, onDraftChange }: RadiusControlProps): ReactElement {
  const { anchor } = useServices();
  const armedRadiusM = useStoreValue('anchorWatch', (watch) => watch.armed && watch.radiusM);
  const [isConfirming, setIsConfirming] = useState(false);

  function endChange(): void {
    setIsConfirming(false);
    onDraftChange(null);
  }

  function applyRadius(value: number): void {
    anchor.setRadius(value);
    endChange();
  }

  function commitRadius(value: number): void {
    // One stray touch on the slider could otherwise end an alarm, or all but disarm the watch.
    if (armedRadiusM !== null && value > armedRadiusM + RADIUS_STEP_M) {
      onDraftChange(value);
      setIsConfirming(true);
    } else {
      applyRadius(value);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.reading}>
        <AppText variant="label" tone="secondary">
          Radius
        </AppText>
        <AppText variant="figure">{formatMeters(radiusM)}</AppText>
      </View>
      <StepButton
        direction={-1}
        subject="radius"
        isDisabled={radiusM <= MINIMUM_RADIUS_M}
        onStep={() => commitRadius(radiusM - RADIUS_STEP_M)}
      />
      <AppSlider
        label="Radius"
        valueText={`${radiusM} meters`}
        minimumValue={MINIMUM_RADIUS_M}
        maximumValue={MAXIMUM_RADIUS_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        onDrag={onDraftChange}
        onCommit={commitRadius}
        style={styles.slider}
      />
      <StepButton
        direction={1}
        subject="radius"
        isDisabled={radiusM >= MAXIMUM_RADIUS_M}
        onStep={() => commitRadius(radiusM + RADIUS_STEP_M)}
      />
      {isConfirming && (
        <Dialog
          title={`Widen the circle to ${formatMeters(radiusM)}?`}
          body="The watch is armed, and the boat could drift that far before the alarm sounds."
          confirmButton={{ label: 'Widen', onPress: () => applyRadius(radiusM) }}
          onCancel={endChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  reading: { minWidth: 64 },
  slider: { flex: 1 },
});
