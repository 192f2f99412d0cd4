import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { usePalette } from '../hooks/usePalette';
import { useStoreValue } from '../hooks/useStoreValue';
import { useAnchorStatus } from '../screens/anchor/useAnchorStatus';
import { RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { FONT_FAMILY } from '../theme/typography';

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Dashboard', icon: 'gauge' },
  { routeName: 'map', label: 'Map', icon: 'map-outline' },
  { routeName: 'anchor', label: 'Anchor', icon: 'anchor' },
  { routeName: 'trips', label: 'Trips', icon: 'map-marker-path' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline' },
];

/** iOS has no trait for the role `tab`, so VoiceOver would announce no role at all. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const RAIL_WIDTH = 76;

/** A bar along the bottom, or a rail on the left in landscape. A dot marks a running activity. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { borderColor, criticalColor, panelColor, successColor, warningDotColor } = usePalette();
  const isRecording = useStoreValue('trips', ({ recording }) => recording !== null);
  const uncertain = { label: 'armed, uncertain', color: warningDotColor };
  const alarm = { label: 'alarm', color: criticalColor };
  const anchorActivity = {
    notSet: null,
    set: null,
    holding: { label: 'armed', color: successColor },
    noCurrentFix: uncertain,
    possiblyOutside: uncertain,
    dragging: alarm,
    gpsLost: alarm,
  }[useAnchorStatus()];
  const activityByRouteName: Record<string, { label: string; color: string } | null> = {
    map: isRecording ? { label: 'recording', color: criticalColor } : null,
    anchor: anchorActivity,
  };
  const layoutStyle = useIsLandscape()
    ? [
        styles.rail,
        { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top },
      ]
    : styles.bar;

  return (
    <View
      role="tablist"
      style={[
        layoutStyle,
        { backgroundColor: panelColor, borderColor, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const tone = isSelected ? 'accent' : 'secondary';
        const activity = activityByRouteName[routeName];
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-label={activity ? `${label}, ${activity.label}` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View>
              <Icon name={icon} size={24} tone={tone} />
              {activity && (
                <View
                  style={[styles.dot, { backgroundColor: activity.color, borderColor: panelColor }]}
                />
              )}
            </View>
            {/* As in the system's tab bars, the labels keep their size so that all five fit. */}
            <AppText variant="caption" tone={tone} allowFontScaling={false} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET.underWay - 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 11 },
  dot: {
    position: 'absolute',
    top: -2,
    right: -6,
    width: 12,
    height: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});
