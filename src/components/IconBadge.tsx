import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { RADIUS } from '../theme/metrics';
import { getTintColor, getToneColor, type Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  /** `spinner` shows an activity indicator. */
  icon: IconName | 'spinner';
  tone: Tone;
  size?: number;
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, tone, size = 56 }: IconBadgeProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = getTintColor(palette, tone);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {icon === 'spinner' ? (
        <ActivityIndicator aria-hidden color={getToneColor(palette, tone)} />
      ) : (
        <Icon name={icon} size={Math.max(16, size / 2)} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
