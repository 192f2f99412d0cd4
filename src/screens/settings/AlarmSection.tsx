import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSlider } from '../../components/AppSlider';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { StepButton } from '../../components/StepButton';
import { MEDIA_VOLUME_REMINDER, useTestAlarmButton } from '../../components/useTestAlarmButton';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { ChoiceRow } from './ChoiceRow';
import { SettingRow } from './SettingRow';

const SOUND_OPTIONS = [
  { value: 'siren', label: 'Siren' },
  { value: 'horn', label: 'Horn' },
  { value: 'beeps', label: 'Beeps' },
] as const;

const VOLUME_STEP_PCT = 10;

function VolumeRow(): ReactElement {
  const { settings } = useServices();
  const volumePct = Math.round(useSetting('alarmVolume') * 100);
  const setVolume = (valuePct: number): boolean =>
    settings.changeSettings({ alarmVolume: valuePct / 100 });
  return (
    <SettingRow label="Volume">
      <View style={styles.volume}>
        <StepButton
          direction={-1}
          subject="volume"
          isDisabled={volumePct === 0}
          onStep={() => setVolume(volumePct - VOLUME_STEP_PCT)}
        />
        <AppSlider
          label="Alarm volume"
          valueText={`${volumePct} percent`}
          maximumValue={100}
          step={VOLUME_STEP_PCT}
          value={volumePct}
          onDrag={setVolume}
          onCommit={setVolume}
          style={styles.slider}
        />
        <StepButton
          direction={1}
          subject="volume"
          isDisabled={volumePct === 100}
          onStep={() => setVolume(volumePct + VOLUME_STEP_PCT)}
        />
      </View>
    </SettingRow>
  );
}

export function AlarmSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Alarm" />
      <RowList>
        <ChoiceRow label="Sound" field="alarmSound" options={SOUND_OPTIONS} />
        <VolumeRow />
        <Button {...useTestAlarmButton()} style={styles.testButton} />
      </RowList>
      <Footnote>{MEDIA_VOLUME_REMINDER}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  volume: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, width: '70%' },
  slider: { flex: 1 },
  testButton: { marginVertical: SPACING.md },
});
