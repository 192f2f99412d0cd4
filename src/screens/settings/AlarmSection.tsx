import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppSlider } from '../../components/AppSlider';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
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

export function AlarmSection(): ReactElement {
  const { settings } = useServices();
  const volumePct = Math.round(useSetting('alarmVolume') * 100);
  return (
    <>
      <SectionHeader title="Alarm" />
      <RowList>
        <ChoiceRow label="Sound" field="alarmSound" options={SOUND_OPTIONS} />
        <SettingRow label="Volume">
          <AppSlider
            label="Alarm volume"
            valueText={`${volumePct} percent`}
            maximumValue={100}
            step={5}
            value={volumePct}
            onValueChange={(value) => settings.changeSettings({ alarmVolume: value / 100 })}
            style={styles.slider}
          />
        </SettingRow>
        <Button {...useTestAlarmButton()} style={styles.testButton} />
      </RowList>
      <Footnote>{MEDIA_VOLUME_REMINDER}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { width: '62%' },
  testButton: { marginVertical: SPACING.md },
});
