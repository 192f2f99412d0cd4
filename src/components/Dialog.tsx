import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import { keepUnitsOnLine } from '../domain/units/formatValue';
import { usePalette } from '../hooks/usePalette';
import { useStrayTapFilter } from '../hooks/useStrayTapFilter';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { type ButtonProps, ButtonRow } from './Button';
import { Panel } from './Panel';

interface DialogProps {
  title: string;
  body?: string;
  confirmButton?: ButtonProps;
  /** Without `onPress`, the button calls `onCancel`. */
  cancelButton?: Partial<Pick<ButtonProps, 'label' | 'onPress'>>;
  /** Also called by Android's back gesture. */
  onCancel: () => void;
  /** Set where a tap outside the dialog would lose typed text or cancel a pending action. */
  isScrimDisabled?: boolean;
}

/** A modal question in the app's theme. It is shown for as long as it is mounted. */
export function Dialog({
  title,
  body,
  confirmButton,
  cancelButton,
  onCancel,
  isScrimDisabled = false,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const { scrimColor } = usePalette();
  const { registerTouch, acceptTap } = useStrayTapFilter({ isGuardingNextTap: false });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: scrimColor }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {/* A tap on the banner behind the scrim closes the dialog, so the next one reaches it. */}
          <Pressable
            aria-hidden
            testID="dialog-scrim"
            disabled={isScrimDisabled}
            onPressIn={registerTouch}
            onPress={() => {
              if (acceptTap()) onCancel();
            }}
            style={StyleSheet.absoluteFill}
          />
          <Panel style={styles.card}>
            <AppText role="heading" variant="title">
              {keepUnitsOnLine(title)}
            </AppText>
            {body !== undefined && <AppText tone="secondary">{keepUnitsOnLine(body)}</AppText>}
            {children}
            <ButtonRow
              // New buttons for each question, so that a double tap cannot answer the next one.
              key={title}
              style={styles.buttons}
              buttons={[
                { label: 'Cancel', onPress: onCancel, ...cancelButton },
                confirmButton !== undefined && { variant: 'primary', ...confirmButton },
              ]}
            />
          </Panel>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  buttons: { marginTop: SPACING.md },
});
