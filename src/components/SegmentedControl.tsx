import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { RADIUS, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  /** The tone applies while the segment is not selected. */
  badge?: { icon: IconName; tone: Tone };
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  /** Null selects no segment. */
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { accentColor, controlColor } = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: controlColor }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const tone = isSelected ? 'onAccent' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: accentColor }]}>
              {option.badge && (
                <Icon
                  name={option.badge.icon}
                  size={18}
                  tone={isSelected ? tone : option.badge.tone}
                />
              )}
              <AppText variant="control" tone={tone} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.tile - 1 },
  target: { flexGrow: 1, flexShrink: 1, padding: TRACK_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.control,
  },
});
