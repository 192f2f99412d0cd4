import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveAlert } from '../../components/alerts/useActiveAlert';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/metrics';

/** The navigator is gone here, so this panel replaces the banner. */
function SoundingAlarmPanel(): ReactElement | null {
  const { anchor, faults } = useServices();
  const { alert } = useActiveAlert();
  if (!alert?.isSounding) return null;
  return (
    <Panel tone="critical" style={styles.alarm}>
      <AppText variant="heading">{alert.title}</AppText>
      <Button
        label="Stop the sound"
        icon="volume-off"
        variant="alarm"
        size="underWay"
        onPress={() =>
          alert.source === 'fault' ? faults.acknowledgeFault(alert.id) : anchor.silenceAnchorAlarm()
        }
      />
    </Panel>
  );
}

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { screenColor } = usePalette();
  const { top } = useSafeAreaInsets();
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={[styles.screen, { backgroundColor: screenColor, paddingTop: top }]}>
      <ScrollContent>
        <SoundingAlarmPanel />
        <StateMessage
          icon="alert-circle-outline"
          tone="warning"
          title="This screen stopped working"
          body="Alarms and trip recording are still running, and your data is safe."
          action={{ label: 'Retry', onPress: () => void retry() }}
        >
          <AppText
            selectable
            variant="caption"
            tone="secondary"
            numberOfLines={4}
            style={styles.details}
          >
            Details: {error.message}
          </AppText>
        </StateMessage>
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  alarm: { gap: SPACING.sm, marginTop: SPACING.sm, padding: SPACING.md },
  details: { width: '100%', textAlign: 'center' },
});
