import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/Button';
import { CONNECTION_APPEARANCE } from '../../components/connectionAppearance';
import { Dialog } from '../../components/Dialog';
import { IconBadge } from '../../components/IconBadge';
import { Panel } from '../../components/Panel';
import { Statistic } from '../../components/Statistic';
import { formatNumber, MISSING_VALUE_TEXT } from '../../domain/units/formatValue';
import { useServices } from '../../hooks/useServices';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import type { ModuleState } from '../../store/moduleState';
import { SPACING } from '../../theme/metrics';

const SIGNAL_UNIT = { symbol: 'dBm', spokenName: 'decibel-milliwatts' };

const APPEARANCE_BY_STATUS = {
  idle: {
    ...CONNECTION_APPEARANCE.disconnected,
    hint: 'Engine alarms are off until you reconnect.',
  },
  connecting: { icon: 'spinner', tone: 'accent', label: 'Connecting…', hint: null },
  connected: { ...CONNECTION_APPEARANCE.connected, hint: null },
  lost: {
    ...CONNECTION_APPEARANCE.lost,
    label: 'Lost · retrying',
    hint: 'Check that the ignition is on and the module is in range.',
  },
  silent: {
    ...CONNECTION_APPEARANCE.lost,
    label: 'No engine data',
    hint: 'This device connects but sends no engine data. Switch the ignition on, or pick another module.',
  },
  noBluetooth: {
    icon: 'bluetooth-off',
    tone: 'warning',
    label: 'Waiting for Bluetooth',
    hint: null,
  },
} as const;

function getCardStatus(
  state: ModuleState,
  isBluetoothOn: boolean,
): keyof typeof APPEARANCE_BY_STATUS {
  if (state.monitoringStatus !== 'idle' && !isBluetoothOn) return 'noBluetooth';
  return state.isLinkSilent ? 'silent' : state.monitoringStatus;
}

/** A separate component, because the counts change with every frame. */
function LinkStatistics(): ReactElement {
  const { rssiDbm, frameCount, rejectedFrameCount } = useStoreValue('module', (state) => state);
  const signalText = rssiDbm === null ? MISSING_VALUE_TEXT : formatNumber(rssiDbm, 0);
  return (
    <View style={styles.statistics}>
      <Statistic label="Signal" valueText={signalText} unit={SIGNAL_UNIT} />
      <Statistic label="Frames" valueText={String(frameCount)} />
      <Statistic label="Rejected" valueText={String(rejectedFrameCount)} />
    </View>
  );
}

export function RememberedModuleCard(): ReactElement {
  const { module } = useServices();
  const [isConfirmingForget, setIsConfirmingForget] = useState(false);
  const moduleId = useSetting('rememberedModuleId');
  const connectedName = useStoreValue('module', ({ moduleName }) => moduleName);
  const advertisedName = useStoreValue(
    'scan',
    (state) => state.discoveredModules.find(({ id }) => id === moduleId)?.name,
  );
  const isBluetoothOn = useStoreValue('scan', ({ bluetoothState }) => bluetoothState === 'on');
  const status = useStoreValue('module', (state) => getCardStatus(state, isBluetoothOn));
  const { icon, tone, label, hint } = APPEARANCE_BY_STATUS[status];

  return (
    <Panel style={styles.card}>
      <View style={styles.identity}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.name}>
          <AppText variant="heading" numberOfLines={2}>
            {connectedName ?? advertisedName ?? 'Engine module'}
          </AppText>
          <AppText variant="control" tone={tone} aria-live="polite">
            {label}
          </AppText>
        </View>
      </View>
      {hint !== null && <AppText tone="secondary">{hint}</AppText>}
      <LinkStatistics />
      <ButtonRow
        buttons={[
          {
            label: 'Reconnect',
            variant: status === 'idle' ? 'primary' : 'secondary',
            isDisabled: !isBluetoothOn,
            onPress: () => module.reconnectModule(),
          },
          status !== 'idle' && { label: 'Disconnect', onPress: () => module.disconnectModule() },
          { label: 'Forget', variant: 'destructive', onPress: () => setIsConfirmingForget(true) },
        ]}
      />
      {isConfirmingForget && (
        <Dialog
          title="Forget this module?"
          body="Telltale disconnects, stops reconnecting to it and clears its active faults."
          confirmButton={{
            label: 'Forget module',
            variant: 'alarm',
            onPress: () => module.forgetModule(),
          }}
          onCancel={() => setIsConfirmingForget(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
  statistics: { flexDirection: 'row', gap: SPACING.sm },
});
