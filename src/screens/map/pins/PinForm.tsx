import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ButtonRow } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { formatCoordinate } from '../../../domain/navigation/formatCoordinate';
import type { Coordinate } from '../../../domain/navigation/geodesy';
import type { PinFields } from '../../../domain/pins/pin';
import {
  getTextError,
  MAXIMUM_NAME_LENGTH,
  MAXIMUM_NOTE_LENGTH,
  nameSchema,
  noteSchema,
} from '../../../domain/text/textFields';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { SPACING } from '../../../theme/metrics';
import { PinIconPicker } from './PinIconPicker';

interface PinFormProps {
  coordinate: Coordinate;
  fields: PinFields;
  onChange: (changes: Partial<PinFields>) => void;
  /** Called only with valid fields. */
  onSave: () => void;
  onCancel: () => void;
  /** Absent for a pin that has not been saved yet. */
  onDelete?: () => void;
}

export function PinForm({
  coordinate,
  fields,
  onChange,
  onSave,
  onCancel,
  onDelete,
}: PinFormProps): ReactElement {
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const isLandscape = useIsLandscape();
  const nameError = getTextError(nameSchema, fields.name);
  const noteError = getTextError(noteSchema, fields.note);

  function submitForm(): void {
    setHasTriedToSave(true);
    if (nameError === null && noteError === null) onSave();
  }

  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {onDelete ? 'Edit pin' : 'New pin'}
        </AppText>
        <AppText selectable tone="secondary">
          {formatCoordinate(coordinate)}
        </AppText>
      </View>
      <View style={[styles.fields, isLandscape && styles.fieldsInRow]}>
        <TextField
          label="Name"
          placeholder="Reef, fuel dock…"
          value={fields.name}
          onChangeText={(name) => onChange({ name })}
          maximumLength={MAXIMUM_NAME_LENGTH}
          // An untouched empty name is not an error yet.
          errorText={hasTriedToSave || fields.name.trim() !== '' ? nameError : null}
          returnKeyType="done"
          InputComponent={BottomSheetTextInput}
          style={isLandscape && styles.fieldInRow}
        />
        <TextField
          label="Note"
          placeholder="Optional"
          value={fields.note}
          onChangeText={(note) => onChange({ note })}
          maximumLength={MAXIMUM_NOTE_LENGTH}
          errorText={noteError}
          multiline
          InputComponent={BottomSheetTextInput}
          style={isLandscape && styles.fieldInRow}
        />
      </View>
      <PinIconPicker selectedIcon={fields.icon} onSelect={(icon) => onChange({ icon })} />
      <ButtonRow
        buttons={[
          onDelete !== undefined && { label: 'Delete', variant: 'destructive', onPress: onDelete },
          { label: 'Cancel', onPress: onCancel },
          { label: 'Save', variant: 'primary', onPress: submitForm },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  fieldsInRow: { flexDirection: 'row' },
  fieldInRow: { flex: 1 },
});
