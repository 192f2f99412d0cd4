import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStoreValue';
import { ChoiceRow } from './ChoiceRow';
import { SettingRow } from './SettingRow';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

const RPM_VIEW_OPTIONS = [
  { value: 'analog', label: 'Analog' },
  { value: 'digital', label: 'Digital' },
] as const;

/** The whole row is the control, because a system switch is smaller than a touch target. */
function KeepAwakeRow(): ReactElement {
  const { settings } = useServices();
  const { accentColor, secondaryTextColor } = usePalette();
  const keepAwake = useSetting('keepAwake');
  return (
    <Touchable
      role="switch"
      aria-label="Keep screen on"
      aria-checked={keepAwake}
      onPress={() => settings.changeSettings({ keepAwake: !keepAwake })}
    >
      <SettingRow label="Keep screen on">
        <View aria-hidden style={styles.switch}>
          <Switch
            value={keepAwake}
            thumbColor="#FFFFFF"
            trackColor={{ true: accentColor, false: secondaryTextColor }}
          />
        </View>
      </SettingRow>
    </Touchable>
  );
}

export function DisplaySection(): ReactElement {
  return (
    <>
      <SectionHeader title="Display" />
      <RowList>
        <ChoiceRow label="Theme" field="theme" options={THEME_OPTIONS} />
        <ChoiceRow label="RPM gauge" field="rpmView" options={RPM_VIEW_OPTIONS} />
        <KeepAwakeRow />
      </RowList>
    </>
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
