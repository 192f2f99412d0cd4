import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';

/** A label with its control, which moves to a second line when the two do not fit. */
export function SettingRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="rowLabel" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.minimum + 2 * SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flexGrow: 1, paddingVertical: SPACING.xs },
});
