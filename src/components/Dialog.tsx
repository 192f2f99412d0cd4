import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import { usePalette } from '../hooks/usePalette';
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
  /** Set while a tap outside the dialog would lose typed text. */
  hasUnsavedText?: boolean;
}

/** A modal question in the app's theme. It is shown for as long as it is mounted. */
export function Dialog({
  title,
  body,
  confirmButton,
  cancelButton,
  onCancel,
  hasUnsavedText = false,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const { scrimColor } = usePalette();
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
            disabled={hasUnsavedText}
            onPress={onCancel}
            style={StyleSheet.absoluteFill}
          />
          <Panel style={styles.card}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {body !== undefined && <AppText tone="secondary">{body}</AppText>}
            {children}
            <ButtonRow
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
