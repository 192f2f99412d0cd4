import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { describeReading } from '../../components/Statistic';
import { ValueText } from '../../components/ValueText';
import { formatMeters } from '../../domain/anchor/anchorText';
import { formatClockTime } from '../../domain/time/formatTime';
import { METER_UNIT } from '../../domain/units/displayUnits';
import { formatValue } from '../../domain/units/formatValue';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getLocationProblem } from '../../store/permissionState';
import { getCurrentFix } from '../../store/positionState';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { type AnchorStatus, useAnchorDistanceM, useAnchorStatus } from './useAnchorStatus';

const APPEARANCE_BY_STATUS: Record<AnchorStatus, { title: string; icon: IconName; tone: Tone }> = {
  notSet: { title: 'Anchor alarm', icon: 'anchor', tone: 'primary' },
  set: { title: 'Not armed', icon: 'shield-off-outline', tone: 'primary' },
  holding: { title: 'Holding', icon: 'shield-check', tone: 'success' },
  noCurrentFix: { title: 'Weak GPS', icon: 'alert', tone: 'warning' },
  possiblyOutside: { title: 'May be outside', icon: 'alert', tone: 'warning' },
  dragging: { title: 'Outside the circle', icon: 'alert-octagon', tone: 'critical' },
  gpsLost: { title: 'GPS lost', icon: 'crosshairs-off', tone: 'critical' },
};

function useGpsText(): string {
  const canLocate = useStoreValue('permissions', (state) => getLocationProblem(state) === null);
  return useStoreValue('position', (state) => {
    const fix = getCurrentFix(state);
    if (fix !== null) return `GPS accuracy ±${formatMeters(fix.accuracyM)}`;
    return canLocate ? 'Waiting for a GPS fix…' : 'No position';
  });
}

export function AnchorReadout(): ReactElement {
  const status = useAnchorStatus();
  const { title, icon, tone } = APPEARANCE_BY_STATUS[status];
  const distanceText = formatValue(useAnchorDistanceM(), METER_UNIT);
  const gpsText = useGpsText();
  const detailText = useStoreValue('anchorWatch', ({ anchor, armed }) => {
    if (armed !== null) return `Armed at ${formatClockTime(armed.armedAtMs)}`;
    return anchor === null
      ? 'Mark where the anchor went down, and Telltale wakes you if the boat drifts.'
      : 'Hold marker to move';
  });

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <View style={styles.titleRow}>
          <Icon name={icon} tone={tone} />
          <AppText role="heading" variant="heading" tone={tone} style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText tone="secondary">{detailText}</AppText>
        <AppText tone="secondary" style={status === 'notSet' && styles.gpsUnderSentence}>
          {gpsText}
        </AppText>
      </View>
      {status !== 'notSet' && (
        <View
          accessible
          aria-label={describeReading('To anchor', distanceText, METER_UNIT)}
          style={styles.distance}
        >
          <AppText variant="label" tone="secondary">
            To anchor
          </AppText>
          <ValueText
            valueText={distanceText}
            unitSymbol={METER_UNIT.symbol}
            fontSize={Math.min(64, 190 / distanceText.length)}
            tone={status === 'dragging' ? 'critical' : 'primary'}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  status: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    marginBottom: SPACING.xs,
  },
  title: { flexShrink: 1 },
  gpsUnderSentence: { marginTop: SPACING.xs },
  distance: { alignItems: 'flex-end' },
});
