import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { PIN_ICONS, type PinIcon } from '../../../domain/pins/pin';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { PIN_APPEARANCE } from './pinAppearance';

interface PinIconPickerProps {
  selectedIcon: PinIcon;
  onSelect: (icon: PinIcon) => void;
}

export function PinIconPicker({ selectedIcon, onSelect }: PinIconPickerProps): ReactElement {
  const { accentColor, controlColor } = usePalette();
  return (
    <View role="radiogroup" aria-label="Icon" style={styles.row}>
      {PIN_ICONS.map((pinIcon) => {
        const { label, icon } = PIN_APPEARANCE[pinIcon];
        const isSelected = pinIcon === selectedIcon;
        const tone = isSelected ? 'onAccent' : 'secondary';
        return (
          <Touchable
            key={pinIcon}
            role="radio"
            aria-label={`${label} icon`}
            aria-checked={isSelected}
            onPress={() => onSelect(pinIcon)}
            style={[styles.option, { backgroundColor: isSelected ? accentColor : controlColor }]}
          >
            <Icon name={icon} size={22} tone={tone} />
            <AppText variant="caption" tone={tone} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm - 2 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
