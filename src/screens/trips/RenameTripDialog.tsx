import { type ReactElement, useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { getTextError, MAXIMUM_NAME_LENGTH, nameSchema } from '../../domain/text/textFields';
import type { Trip } from '../../domain/trips/trip';
import { useServices } from '../../hooks/useServices';

interface RenameTripDialogProps {
  trip: Trip;
  onClose: () => void;
}

export function RenameTripDialog({ trip, onClose }: RenameTripDialogProps): ReactElement {
  const { trips } = useServices();
  const [name, setName] = useState(trip.name);
  const errorText = getTextError(nameSchema, name);

  function saveName(): void {
    if (errorText !== null) return;
    trips.renameTrip(trip.id, name);
    onClose();
  }

  return (
    <Dialog
      title="Rename trip"
      confirmButton={{ label: 'Save', isDisabled: errorText !== null, onPress: saveName }}
      onCancel={onClose}
      isScrimDisabled={name !== trip.name}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        maximumLength={MAXIMUM_NAME_LENGTH}
        errorText={errorText}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}
