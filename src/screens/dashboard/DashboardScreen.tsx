import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/Screen';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { SPACING } from '../../theme/metrics';
import { ConnectionChip } from './ConnectionChip';
import { CoolantTile } from './CoolantTile';
import { EngineSelector } from './EngineSelector';
import { BatteryTile, EngineHoursTile, FuelRateTile, TrimTile } from './engineTiles';
import { FaultsButton } from './FaultsButton';
import { PressureTile } from './PressureTile';
import { RpmTile } from './RpmTile';
import { SpeedTile } from './SpeedTile';

/** Subscribes to no engine value itself: each tile selects its own text. */
export function DashboardScreen(): ReactElement {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingLeft: insets.left + SPACING.md,
    paddingRight: insets.right + SPACING.md,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };
  const rowStyle = [styles.row, isLandscape && styles.grow];
  return (
    <Screen
      title="Telltale"
      headerActions={
        <>
          <ConnectionChip />
          <FaultsButton />
        </>
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.grow, isLandscape ? styles.row : styles.column, padding]}
      >
        <View style={[styles.column, isLandscape ? styles.half : styles.grow]}>
          <EngineSelector />
          <RpmTile />
        </View>
        <View style={[styles.column, isLandscape && styles.half]}>
          <CoolantTile />
          <View style={rowStyle}>
            <SpeedTile />
            <BatteryTile />
          </View>
          <View style={rowStyle}>
            <FuelRateTile />
            <TrimTile />
          </View>
          <View style={rowStyle}>
            <EngineHoursTile />
            <PressureTile />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  grow: { flexGrow: 1 },
  half: { flex: 1 },
});
