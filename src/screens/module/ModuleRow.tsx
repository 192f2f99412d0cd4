import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatNumber } from '../../domain/units/formatValue';
import type { DiscoveredModule } from '../../platform/ModuleLink';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';

function getSignalIcon(rssiDbm: number | null): IconName {
  if (rssiDbm === null) return 'signal-cellular-outline';
  if (rssiDbm >= -70) return 'signal-cellular-3';
  return rssiDbm >= -82 ? 'signal-cellular-2' : 'signal-cellular-1';
}

interface ModuleRowProps {
  module: DiscoveredModule;
  onPress: () => void;
}

export function ModuleRow({ module, onPress }: ModuleRowProps): ReactElement {
  const name = module.name ?? 'Unnamed module';
  const signalText = module.rssiDbm === null ? '' : `${formatNumber(module.rssiDbm, 0)} dBm`;
  return (
    <Touchable aria-label={`Connect to ${name} ${signalText}`} onPress={onPress} style={styles.row}>
      <Icon name={getSignalIcon(module.rssiDbm)} size={22} tone="accent" />
      <AppText variant="heading" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <AppText tone="secondary">{signalText}</AppText>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.underWay,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1, marginLeft: SPACING.xs },
});
