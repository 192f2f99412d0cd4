import { type ReactElement, useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { usePermissionMessage } from '../../components/permissions/usePermissionMessage';
import { useSpeedReading } from '../../hooks/useSpeedReading';
import type { PermissionProblem } from '../../store/permissionState';
import { ReadingTile } from './ReadingTile';

interface LocationDialogProps {
  problem: PermissionProblem;
  onClose: () => void;
}

function LocationDialog({ problem, onClose }: LocationDialogProps): ReactElement {
  const { title, body, action } = usePermissionMessage(problem);
  const confirmAction = (): void => {
    onClose();
    action.onPress();
  };
  return (
    <Dialog
      title={title}
      body={body}
      confirmButton={{ label: action.label, onPress: confirmAction }}
      cancelButton={{ label: 'Not now' }}
      onCancel={onClose}
    />
  );
}

export function SpeedTile(): ReactElement {
  const { problem, ...reading } = useSpeedReading();
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      <ReadingTile
        icon="speedometer"
        label="Speed"
        reading={reading}
        isCaptionAction={problem !== null}
        onPress={problem === null ? undefined : () => setIsExplaining(true)}
      />
      {isExplaining && problem !== null && (
        <LocationDialog problem={problem} onClose={() => setIsExplaining(false)} />
      )}
    </>
  );
}
