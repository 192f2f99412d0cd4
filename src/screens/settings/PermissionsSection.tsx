import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { PermissionName, PermissionSnapshot } from '../../platform/Permissions';
import {
  canPromptFor,
  getBackgroundLocationProblem,
  getLocationProblem,
  type PermissionProblem,
} from '../../store/permissionState';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';

const TEXT_BY_PERMISSION: Record<PermissionName, { label: string; purpose: string }> = {
  bluetooth: { label: 'Bluetooth', purpose: 'Engine data' },
  location: { label: 'Location', purpose: 'Speed, map and trips' },
  backgroundLocation: { label: 'Location when locked', purpose: 'Anchor alarm and trips' },
  notifications: { label: 'Notifications', purpose: 'Alarms on the lock screen' },
  motion: { label: 'Motion & Fitness', purpose: 'Barometer' },
};

function getProblem(name: PermissionName, snapshot: PermissionSnapshot): PermissionProblem | null {
  if (name === 'location') return getLocationProblem(snapshot);
  if (name === 'backgroundLocation') return getBackgroundLocationProblem(snapshot);
  return snapshot[name] === 'granted' ? null : name;
}

function describeStatus(
  problem: PermissionProblem | null,
  snapshot: PermissionSnapshot,
): { statusText: string; tone: Tone } {
  if (problem === null) return { statusText: 'Allowed', tone: 'success' };
  if (problem === 'locationService') return { statusText: 'Turned off', tone: 'warning' };
  if (problem === 'preciseLocation') return { statusText: 'Approximate', tone: 'warning' };
  return canPromptFor(problem, snapshot)
    ? { statusText: 'Allow', tone: 'accent' }
    : { statusText: 'Not allowed', tone: 'warning' };
}

interface PermissionRowProps {
  label: string;
  purpose: string;
  statusText: string;
  tone: Tone;
  onPress: () => void;
}

function PermissionRow({
  label,
  purpose,
  statusText,
  tone,
  onPress,
}: PermissionRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}, ${statusText}`}
      accessibilityHint={purpose}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="rowLabel">{label}</AppText>
        <AppText variant="caption" tone="secondary">
          {purpose}
        </AppText>
      </View>
      {tone === 'warning' && <Icon name="alert" size={16} tone={tone} />}
      <AppText variant="control" tone={tone}>
        {statusText}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function PermissionsSection(): ReactElement {
  const { deviceProfile, permissions } = useServices();
  const snapshot = useStoreValue('permissions', (state) => state);
  const names = (Object.keys(TEXT_BY_PERMISSION) as PermissionName[]).filter(
    (name) => name !== 'motion' || deviceProfile.requiresMotionPermission,
  );
  return (
    <>
      <SectionHeader title="Permissions" />
      <RowList>
        {names.map((name) => {
          const problem = getProblem(name, snapshot);
          return (
            <PermissionRow
              key={name}
              {...TEXT_BY_PERMISSION[name]}
              {...describeStatus(problem, snapshot)}
              onPress={() => void permissions.resolveProblem(problem ?? name)}
            />
          );
        })}
        {deviceProfile.hasExactAlarmSetting && (
          <PermissionRow
            label="Alarms & reminders"
            purpose="Punctual anchor warnings"
            statusText="Check"
            tone="accent"
            onPress={() => permissions.openSystemSettings('exactAlarms')}
          />
        )}
      </RowList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
