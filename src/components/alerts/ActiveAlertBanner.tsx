import { router, usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { keepUnitsOnLine } from '../../domain/units/formatValue';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { getToneColor } from '../../theme/palettes';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { usePanelStyle } from '../Panel';
import { SEVERITY_APPEARANCE } from '../severityAppearance';
import { Touchable } from '../Touchable';
import type { Alert } from './alerts';
import { useActiveAlert } from './useActiveAlert';

function getAlertRoute({ source, id }: Alert): string {
  return {
    fault: '/faults',
    anchor: '/anchor',
    anchorDamage: '/anchor',
    module: '/module',
    storage: '/saved-data',
    trip: `/trips/${id}`,
  }[source];
}

function openAlert(alert: Alert, { anchor, module, trips }: Services): void {
  if (alert.source === 'anchorDamage') anchor.dismissDamageNotice();
  if (alert.source === 'module') module.dismissLossNotice();
  if (alert.source === 'trip') trips.dismissInterruptionNotice(alert.id);
  const route = getAlertRoute(alert);
  // Anchor is a tab, and the tabs are the root of the stack.
  if (route === '/anchor' && router.canDismiss()) router.dismissAll();
  router.navigate(route);
}

interface AlertBannerProps {
  alert: Alert;
  otherCount: number;
  style?: StyleProp<ViewStyle>;
}

function AlertRow({ alert, otherCount, style }: AlertBannerProps): ReactElement {
  const services = useServices();
  const palette = usePalette();
  const { icon, tone } = SEVERITY_APPEARANCE[alert.severity];
  const panelStyle = usePanelStyle(tone);
  const { criticalFillColor } = palette;
  const iconTone = alert.isSounding ? 'onCriticalFill' : tone;
  const textTone = alert.isSounding ? 'onCriticalFill' : 'primary';
  const isAcknowledgeable = alert.isSounding && alert.source === 'fault';
  const leadsElsewhere = usePathname() !== getAlertRoute(alert);
  const otherText = otherCount > 0 ? ` (${otherCount} more)` : '';
  return (
    <Touchable
      aria-label={`${alert.title}. ${alert.body}${otherText}`}
      onPress={() =>
        isAcknowledgeable ? services.faults.acknowledgeFault(alert.id) : openAlert(alert, services)
      }
      style={[
        styles.banner,
        panelStyle,
        alert.isSounding && { backgroundColor: criticalFillColor, borderColor: criticalFillColor },
        style,
      ]}
    >
      <Icon name={icon} size={28} tone={iconTone} />
      <View style={styles.text}>
        <AppText variant="heading" tone={textTone}>
          {keepUnitsOnLine(alert.title)}
        </AppText>
        <AppText variant="caption" tone={textTone} numberOfLines={3}>
          {keepUnitsOnLine(alert.body)}
        </AppText>
      </View>
      {otherCount > 0 && (
        <View style={[styles.count, { borderColor: getToneColor(palette, iconTone) }]}>
          <AppText variant="caption" tone={textTone}>
            +{otherCount}
          </AppText>
        </View>
      )}
      {(isAcknowledgeable || leadsElsewhere) && (
        <Icon name={isAcknowledgeable ? 'volume-off' : 'chevron-right'} size={24} tone={iconTone} />
      )}
    </Touchable>
  );
}

interface ActiveAlertBannerProps extends Pick<AlertBannerProps, 'style'> {
  /** Rendered while there is no alert. */
  fallback?: ReactNode;
}

/** The most urgent alert. */
export function ActiveAlertBanner({ style, fallback }: ActiveAlertBannerProps): ReactNode {
  const { alert, otherCount } = useActiveAlert();
  // The key makes each alert a control of its own, so a double tap cannot acknowledge the next one.
  return alert ? (
    <AlertRow
      key={`${alert.id}:${alert.isSounding}`}
      alert={alert}
      otherCount={otherCount}
      style={style}
    />
  ) : (
    fallback
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    minHeight: TOUCH_TARGET.underWay + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  count: {
    paddingHorizontal: SPACING.sm - 2,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
