import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { RADIUS } from '../theme/metrics';

interface ProgressBarProps {
  /** Values outside 0–1 draw an empty or a full bar. */
  ratio: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ ratio, style }: ProgressBarProps): ReactElement {
  const { accentColor, controlColor } = usePalette();
  const width = `${Math.min(1, Math.max(0, ratio)) * 100}%` as const;
  return (
    <View style={[styles.bar, { backgroundColor: controlColor }, style]}>
      <View style={[styles.bar, { width, backgroundColor: accentColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
