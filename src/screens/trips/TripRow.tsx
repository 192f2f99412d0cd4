import { router } from 'expo-router';
import { memo, type ReactElement, type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import type { Trip } from '../../domain/trips/trip';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACING } from '../../theme/metrics';
import { TripSummary } from './TripSummary';

const ACTIONS = [
  {
    name: 'rename',
    label: 'Rename',
    icon: 'pencil-outline',
    fillRole: 'controlColor',
    tone: 'primary',
  },
  {
    name: 'delete',
    label: 'Delete',
    icon: 'trash-can-outline',
    fillRole: 'criticalFillColor',
    tone: 'onCriticalFill',
  },
] as const;

const ACCESSIBILITY_ACTIONS = ACTIONS.map(({ name, label }) => ({ name, label }));

export type RowRef = RefObject<SwipeableMethods | null>;

interface TripRowProps {
  /** The list's one swiped row. */
  swipedRowRef: RefObject<RowRef | null>;
  trip: Trip;
  onRename: (trip: Trip) => void;
  onDelete: (trip: Trip) => void;
}

export const TripRow = memo(function TripRow({
  swipedRowRef,
  trip,
  onRename,
  onDelete,
}: TripRowProps): ReactElement {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A tap on a swiped row only closes it.
  function openReplay(): void {
    if (swipedRowRef.current !== swipeableRef) router.navigate(`/trips/${trip.id}`);
  }

  function markSwiped(): void {
    if (swipedRowRef.current !== swipeableRef) swipedRowRef.current?.current?.close();
    swipedRowRef.current = swipeableRef;
  }

  function markClosed(): void {
    if (swipedRowRef.current === swipeableRef) swipedRowRef.current = null;
  }

  function runAction(actionName: string): void {
    swipeableRef.current?.close();
    if (actionName === 'rename') onRename(trip);
    if (actionName === 'delete') onDelete(trip);
  }

  // Hidden from screen readers, which get the same actions on the row itself.
  const renderActions = (): ReactElement => (
    <View aria-hidden style={styles.actions}>
      {ACTIONS.map(({ name, label, icon, fillRole, tone }) => (
        <Touchable
          key={name}
          onPress={() => runAction(name)}
          style={[styles.action, { backgroundColor: palette[fillRole] }]}
        >
          <Icon name={icon} size={22} tone={tone} />
          <AppText variant="caption" tone={tone}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.row}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={markSwiped}
      onSwipeableClose={markClosed}
    >
      {/* The opaque panel is outside the pressable, so that its pressed state hides the actions. */}
      <Panel>
        <Touchable
          accessibilityHint="Opens the replay"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
          onPress={openReplay}
        >
          <TripSummary trip={trip} />
        </Touchable>
      </Panel>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.sm },
  action: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
});
