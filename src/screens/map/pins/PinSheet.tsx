import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Dialog } from '../../../components/Dialog';
import type { Pin, PinFields } from '../../../domain/pins/pin';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { PinForm } from './PinForm';

interface PinSheetProps {
  /** A saved pin, or a draft from `createDraftPin`. */
  pin: Pin;
  /** The sheet never rises above this, so the banner stays reachable. */
  topInset: number;
  onClose: () => void;
}

export function PinSheet({ pin, topInset, onClose }: PinSheetProps): ReactElement {
  const services = useServices();
  const { panelColor, scrimColor, secondaryTextColor } = usePalette();
  const insets = useSafeAreaInsets();
  const isSaved = useStoreValue('pins', ({ pins }) => pins.some(({ id }) => id === pin.id));
  const [fields, setFields] = useState<PinFields>({
    name: pin.name,
    note: pin.note,
    icon: pin.icon,
  });
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);
  const hasChanges =
    fields.name !== pin.name || fields.note !== pin.note || fields.icon !== pin.icon;

  function requestClose(): void {
    if (hasChanges) setQuestion('discard');
    else onClose();
  }

  function savePin(): void {
    services.pins.savePin(pin, fields);
    onClose();
  }

  function deletePin(): void {
    services.pins.deletePin(pin.id);
    onClose();
  }

  useAndroidBackButton(requestClose);

  const contentPadding = {
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label="Close pin editor"
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: scrimColor }]}
      />
      <BottomSheet
        // The library's default groups the whole sheet into one screen-reader element.
        accessible={false}
        topInset={topInset}
        enablePanDownToClose={!hasChanges}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        onClose={onClose}
        backgroundStyle={[styles.background, { backgroundColor: panelColor }]}
        handleIndicatorStyle={{ backgroundColor: secondaryTextColor }}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentPadding]}
        >
          <PinForm
            coordinate={pin}
            fields={fields}
            onChange={(changes) => setFields((previous) => ({ ...previous, ...changes }))}
            onSave={savePin}
            onCancel={requestClose}
            onDelete={isSaved ? () => setQuestion('delete') : undefined}
          />
        </BottomSheetScrollView>
      </BottomSheet>
      {question === 'discard' && (
        <Dialog
          title="Discard your changes?"
          confirmButton={{ label: 'Discard', variant: 'alarm', onPress: onClose }}
          cancelButton={{ label: 'Keep editing' }}
          onCancel={() => setQuestion(null)}
        />
      )}
      {question === 'delete' && (
        <Dialog
          title="Delete this pin?"
          body={`“${pin.name}” and its note are deleted for good.`}
          confirmButton={{ label: 'Delete pin', variant: 'alarm', onPress: deletePin }}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Light enough to keep the pin's surroundings visible.
  scrim: { opacity: 0.5 },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md },
});
