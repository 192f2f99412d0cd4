import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Dialog } from '../../../components/Dialog';
import type { Pin, PinFields } from '../../../domain/pins/pin';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { PinForm } from './PinForm';

/** The library's drag handle, which sits above the content. */
const HANDLE_HEIGHT = 24;

/** The library's background announces itself to screen readers as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const backgroundColor = usePalette().panelColor;
  return <View style={[style, styles.background, { backgroundColor }]} />;
}

interface PinSheetProps {
  /** A saved pin, or a draft from `createDraftPin`. */
  pin: Pin;
  screenHeight: number;
  /** The sheet never rises above this, so the banner stays reachable. */
  topInset: number;
  leftInset: number;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

export function PinSheet({
  pin,
  screenHeight,
  topInset,
  leftInset,
  onHeightChange,
  onClose,
}: PinSheetProps): ReactElement {
  const services = useServices();
  const { secondaryTextColor } = usePalette();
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
    paddingRight: insets.right + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label="Close pin editor"
        onPress={requestClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        // The library's default groups the whole sheet into one screen-reader element.
        accessible={false}
        topInset={topInset}
        // After a resize the library ignores a move to position 0, so the sheet never fills its container.
        maxDynamicContentSize={screenHeight - topInset - SPACING.xs}
        containerStyle={{ marginLeft: leftInset }}
        // The sheet has one height, so a drag cannot stretch it.
        overDragResistanceFactor={0}
        enablePanDownToClose={!hasChanges}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        onClose={onClose}
        backgroundComponent={SheetBackground}
        handleIndicatorStyle={{ backgroundColor: secondaryTextColor }}
      >
        <BottomSheetScrollView
          testID="pin-sheet-content"
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width, height) => onHeightChange(HANDLE_HEIGHT + height)}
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
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, paddingLeft: SPACING.lg },
});
