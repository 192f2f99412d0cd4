import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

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

function handleAlertPress(alert: Alert, { faults, trips }: Services): void {
  switch (alert.source) {
    case 'fault':
      return alert.isSounding ? faults.acknowledgeFault(alert.id) : router.navigate('/faults');
    case 'anchor':
      // The tabs are the root of the stack, so close any screen above them first.
      if (router.canDismiss()) router.dismissAll();
      return router.navigate('/anchor');
    case 'storage':
      return router.navigate('/saved-data');
    case 'trip':
      trips.dismissInterruptionNotice(alert.id);
      return router.navigate(`/trips/${alert.id}`);
  }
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
  const otherText = otherCount > 0 ? `. ${otherCount} more` : '';
  return (
    <Touchable
      aria-label={`${alert.title}. ${alert.body}${otherText}`}
      onPress={() => handleAlertPress(alert, services)}
      style={[
        styles.banner,
        panelStyle,
        alert.isSounding && { backgroundColor: criticalFillColor, borderColor: criticalFillColor },
        style,
      ]}
    >
      <Icon name={icon} size={28} tone={iconTone} />
      <View style={styles.text}>
        <AppText variant="heading" tone={textTone} numberOfLines={2}>
          {alert.title}
        </AppText>
        <AppText variant="caption" tone={textTone} numberOfLines={2}>
          {alert.body}
        </AppText>
      </View>
      {otherCount > 0 && (
        <View style={[styles.count, { borderColor: getToneColor(palette, iconTone) }]}>
          <AppText variant="caption" tone={textTone}>
            +{otherCount}
          </AppText>
        </View>
      )}
      <Icon name={isAcknowledgeable ? 'volume-off' : 'chevron-right'} size={24} tone={iconTone} />
    </Touchable>
  );
}

/** The most urgent alert; renders nothing without one. */
export function ActiveAlertBanner({ style }: Pick<AlertBannerProps, 'style'>): ReactElement | null {
  const { alert, otherCount } = useActiveAlert();
  return alert ? <AlertRow alert={alert} otherCount={otherCount} style={style} /> : null;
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
