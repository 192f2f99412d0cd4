import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SEVERITY_APPEARANCE } from '../../components/severityAppearance';
import { isFaultCurrent, isFaultOpen, isFaultSounding } from '../../domain/faults/fault';
import { FAULT_CATALOG } from '../../domain/faults/faultCatalog';
import type { TrackedFault } from '../../domain/faults/faultLifecycle';
import {
  formatFaultAdvice,
  formatFaultEngine,
  formatFaultPeak,
} from '../../domain/faults/faultText';
import { MINUTE_MS } from '../../domain/time/elapsedTime';
import { formatTimeRelativeTo } from '../../domain/time/formatTime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePalette } from '../../hooks/usePalette';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getTintColor } from '../../theme/palettes';

export function FaultDetails({ fault }: { fault: TrackedFault }): ReactElement {
  const palette = usePalette();
  const tempUnit = useSetting('tempUnit');
  const engineCount = useStoreValue('engine', ({ engineInstances }) => engineInstances.length);
  const nowMs = useCurrentTime(MINUTE_MS);
  const { severity, title } = FAULT_CATALOG[fault.code];
  const isCurrent = isFaultCurrent(fault);
  const tone = isCurrent ? SEVERITY_APPEARANCE[severity].tone : 'secondary';
  // A sounding fault's card is already tinted.
  const badgeColor = isFaultSounding(fault) ? palette.panelColor : getTintColor(palette, tone);
  const description = (isCurrent ? formatFaultAdvice : formatFaultPeak)(fault, tempUnit);
  const tags = [
    fault.code,
    formatFaultEngine(fault, engineCount),
    fault.state === 'acknowledged' && 'Acknowledged',
  ];

  return (
    <View style={styles.row}>
      <Icon name={SEVERITY_APPEARANCE[severity].icon} size={24} tone={tone} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <View style={[styles.badge, { backgroundColor: badgeColor }]}>
            <AppText variant="label" tone={tone} style={styles.badgeText}>
              {severity}
            </AppText>
          </View>
        </View>
        {description !== null && <AppText>{description}</AppText>}
        {isFaultOpen(fault) && fault.recovery && (
          <AppText variant="control" tone="success">
            Back to normal, clearing…
          </AppText>
        )}
        <View>
          <AppText variant="caption" tone="secondary">
            {tags.filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="caption" tone="secondary">
            First seen {formatTimeRelativeTo(fault.firstSeenMs, nowMs)} · Last seen{' '}
            {formatTimeRelativeTo(fault.lastSeenMs, fault.firstSeenMs)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
  badge: { paddingHorizontal: SPACING.sm - 2, paddingVertical: 3, borderRadius: RADIUS.badge },
  badgeText: { fontSize: 11 },
});
