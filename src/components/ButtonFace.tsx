import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { fillRole: 'accentColor', tone: 'onAccent' },
  secondary: { fillRole: 'controlColor', tone: 'primary' },
  destructive: { fillRole: 'controlColor', tone: 'critical' },
  alarm: { fillRole: 'criticalFillColor', tone: 'onCriticalFill' },
} as const;

const SIZES = {
  regular: { minHeight: 48, textVariant: 'control', iconSize: 18 },
  underWay: { minHeight: TOUCH_TARGET.underWay, textVariant: 'heading', iconSize: 22 },
  silence: { minHeight: TOUCH_TARGET.silence, textVariant: 'title', iconSize: 26 },
} as const;

export interface ButtonFaceProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
}

/** The look of a button, also for a card that is one control as a whole. */
export function ButtonFace({
  label,
  icon,
  variant = 'secondary',
  size = 'regular',
}: ButtonFaceProps): ReactElement {
  const { fillRole, tone } = VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];
  const backgroundColor = usePalette()[fillRole];
  return (
    <View style={[styles.face, { minHeight, backgroundColor }]}>
      {icon && <Icon name={icon} size={iconSize} tone={tone} />}
      <AppText variant={textVariant} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
