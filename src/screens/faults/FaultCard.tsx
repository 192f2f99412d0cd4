import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonFace } from '../../components/ButtonFace';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { canAcknowledgeFault, type Fault, isFaultSounding } from '../../domain/faults/fault';
import { isLikely24VoltSystem } from '../../domain/faults/faultText';
import { VOLTAGE_PRESETS } from '../../domain/settings/settings';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';
import { FaultDetails } from './FaultDetails';

/** A tap anywhere on an unacknowledged fault acknowledges it. */
export const FaultCard = memo(function FaultCard({ fault }: { fault: Fault }): ReactElement {
  const { faults, settings } = useServices();
  const voltHigh = useSetting('voltHigh');
  const isSounding = isFaultSounding(fault);
  return (
    <Panel tone={isSounding ? 'critical' : undefined} style={styles.card}>
      {canAcknowledgeFault(fault) ? (
        <Touchable onPress={() => faults.acknowledgeFault(fault.id)} style={styles.content}>
          <FaultDetails fault={fault} />
          <ButtonFace
            label="Acknowledge"
            icon={isSounding ? 'volume-off' : 'check'}
            variant={isSounding ? 'alarm' : 'secondary'}
          />
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <FaultDetails fault={fault} />
        </View>
      )}
      {isLikely24VoltSystem(fault, voltHigh) && (
        <Button
          label="This is a 24 V boat: use 24 V limits"
          variant="primary"
          onPress={() => settings.changeSettings(VOLTAGE_PRESETS[24])}
          style={styles.presetButton}
        />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.md },
  presetButton: { margin: SPACING.md, marginTop: -SPACING.xs },
});
