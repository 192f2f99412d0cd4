import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeReading } from '../../components/Statistic';
import { RPM_UNIT } from '../../domain/units/displayUnits';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { DigitalTachometer } from './tachometer/DigitalTachometer';
import { hasSideReadout, TachometerDial } from './tachometer/TachometerDial';
import { TileFrame } from './TileFrame';
import { useEngineReading } from './useEngineReading';

const MINIMUM_HEIGHT = 120;

export function RpmTile(): ReactElement {
  const { settings } = useServices();
  const isAnalog = useSetting('rpmView') === 'analog';
  const rpmRedline = useSetting('rpmRedline');
  const { valueText, caption } = useEngineReading('rpm', RPM_UNIT);
  const isOverRedline = useStoreValue('engine', ({ sample }) => (sample.rpm ?? 0) >= rpmRedline);
  const [size, handleLayout] = useLayoutSize({ width: MINIMUM_HEIGHT, height: MINIMUM_HEIGHT });
  const redlineNote = isOverRedline ? 'Redline' : undefined;
  // Above a side readout, the note would seem to multiply the number.
  const scaleNote = isAnalog && !hasSideReadout(size, caption) ? '× 1000' : undefined;
  const Tachometer = isAnalog ? TachometerDial : DigitalTachometer;

  return (
    <TileFrame
      icon={isOverRedline ? 'alert' : 'engine-outline'}
      label="RPM"
      note={redlineNote ?? scaleNote}
      tone={isOverRedline ? 'critical' : undefined}
      spokenText={describeReading('RPM', valueText, undefined, caption ?? redlineNote)}
      pressHint={isAnalog ? 'Switches to the digital view' : 'Switches to the dial'}
      onPress={() => settings.changeSettings({ rpmView: isAnalog ? 'digital' : 'analog' })}
      style={styles.tile}
    >
      <View onLayout={handleLayout} style={styles.face}>
        <Tachometer
          width={size.width}
          height={size.height}
          valueText={valueText}
          caption={caption}
          tone={isOverRedline ? 'critical' : 'primary'}
        />
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: MINIMUM_HEIGHT },
  // Out of the flow: the tile's height comes from the screen, and the dial's from the tile.
  face: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    left: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
