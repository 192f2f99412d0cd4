import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CONNECTION_APPEARANCE } from '../../components/connectionAppearance';
import { Icon } from '../../components/Icon';
import { usePanelStyle } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { useModuleConnectionState } from '../../hooks/useModuleConnectionState';
import { RADIUS, SPACING } from '../../theme/metrics';

export function ConnectionChip(): ReactElement {
  const connectionState = useModuleConnectionState();
  const { label, icon, tone } = CONNECTION_APPEARANCE[connectionState];
  const panelStyle = usePanelStyle(connectionState === 'lost' ? tone : undefined);
  return (
    <Touchable
      aria-label={`Module, ${label}`}
      onPress={() => router.navigate('/module')}
      style={styles.target}
    >
      <View style={[panelStyle, styles.chip]}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="control">{label}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
