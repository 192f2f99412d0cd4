import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '../../theme/mapColors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { FONT_FAMILY } from '../../theme/typography';
import { AppText } from '../AppText';

export const MARKER_LABEL_HEIGHT = 20;

/** A caption at the top or bottom edge of a marker's box, which leaves the center to the marker. */
export function MarkerLabel({
  text,
  edge,
}: {
  text: string;
  edge: 'top' | 'bottom';
}): ReactElement {
  return (
    <View style={[styles.edge, { [edge]: 0 }]}>
      <View style={styles.label}>
        <AppText variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  label: {
    maxWidth: '100%',
    height: MARKER_LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm - 2,
    borderRadius: RADIUS.badge,
    backgroundColor: MAP_COLORS.outline,
  },
  text: { color: MAP_COLORS.marker, fontFamily: FONT_FAMILY.semiBold },
});
