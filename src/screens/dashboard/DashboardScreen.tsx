import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveAlert } from '../../components/alerts/useActiveAlert';
import { Screen } from '../../components/Screen';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { SPACING } from '../../theme/metrics';
import { ConnectionChip } from './ConnectionChip';
import { CoolantTile } from './CoolantTile';
import { EngineSelector } from './EngineSelector';
import { BatteryTile, EngineHoursTile, FuelRateTile, TrimTile } from './engineTiles';
import { FaultsButton } from './FaultsButton';
import { PressureTile } from './PressureTile';
import { RpmTile } from './RpmTile';
import { SpeedTile } from './SpeedTile';

/** A short screen scrolls in any case, so there the dial shrinks only to make room for the banner. */
function PortraitDialSlot({ children }: PropsWithChildren): ReactElement {
  const hasBanner = useActiveAlert().alert !== undefined;
  const isFullSize = useIsShortScreen() && !hasBanner;
  return <View style={[styles.grow, isFullSize && styles.fullSizeDial]}>{children}</View>;
}

/** The coolant tile above three rows of two. */
function TileGrid(): ReactElement {
  const rowStyle = [styles.row, useIsLandscape() && styles.grow];
  return (
    <>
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
    </>
  );
}

/** Subscribes to no engine value itself: each tile selects its own text. */
export function DashboardScreen(): ReactElement {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const sidePadding = {
    paddingLeft: insets.left + SPACING.md,
    paddingRight: insets.right + SPACING.md,
  };
  const columnStyle = [styles.column, { paddingBottom: Math.max(insets.bottom, SPACING.md) }];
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
      {isLandscape ? (
        // Only the tiles scroll, so the dial stays whole under a tall banner.
        <View style={[styles.landscape, sidePadding]}>
          <View style={[columnStyle, styles.dialColumn]}>
            <EngineSelector />
            <RpmTile />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.tileColumn}
            contentContainerStyle={columnStyle}
          >
            <TileGrid />
          </ScrollView>
        </View>
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={[columnStyle, sidePadding]}>
          <EngineSelector />
          <PortraitDialSlot>
            <RpmTile />
          </PortraitDialSlot>
          <TileGrid />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  grow: { flexGrow: 1 },
  fullSizeDial: { minHeight: 184 },
  landscape: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  dialColumn: { flexGrow: 4, flexBasis: 0 },
  tileColumn: { flexGrow: 5, flexBasis: 0 },
});
