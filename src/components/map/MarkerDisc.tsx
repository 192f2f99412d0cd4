import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '../../theme/mapColors';
import { RADIUS } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';

export const MARKER_DISC_SIZE = 34;

export function MarkerDisc({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.disc}>
      <Icon name={icon} color={MAP_COLORS.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MARKER_DISC_SIZE,
    height: MARKER_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: MAP_COLORS.outline,
    backgroundColor: MAP_COLORS.marker,
  },
});
