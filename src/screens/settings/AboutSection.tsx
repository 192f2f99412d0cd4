import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/metrics';
import { SettingRow } from './SettingRow';

function FactRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} />
      <AppText style={styles.factText}>{text}</AppText>
    </View>
  );
}

export function AboutSection(): ReactElement {
  const { appVersion, mapProvider } = useServices().deviceProfile;
  return (
    <>
      <SectionHeader title="About" />
      <RowList>
        <SettingRow label="Version">
          <AppText variant="figure" tone="secondary">
            {appVersion}
          </AppText>
        </SettingRow>
        <FactRow
          icon="shield-lock-outline"
          text="Your trips, pins, faults, pressure readings and settings stay on this phone and out of its backups. Telltale has no account and collects nothing."
        />
        {mapProvider !== null && (
          <FactRow
            icon="satellite-variant"
            text={`Map imagery comes from ${mapProvider}, which sees the area that the map shows.`}
          />
        )}
        <FactRow
          icon="alert-outline"
          text="The map is not a nautical chart. It shows no depths or hazards, so don’t navigate by it."
        />
      </RowList>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  factText: { flex: 1 },
});
