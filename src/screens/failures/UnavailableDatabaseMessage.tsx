import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { navigateBack } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/useServices';

const TEXT_BY_STATUS = {
  unreadable: {
    title: 'Can’t open your saved data',
    body: 'Trips, pins and past faults are unavailable, but nothing has been deleted.',
    failureBody: 'That didn’t help. Free up storage or restart the phone, then retry.',
  },
  newerSchema: {
    title: 'Update Telltale to open your data',
    body: 'A newer version saved your trips and pins, and they are untouched.',
    failureBody: 'That didn’t help. Install the latest version of Telltale, then retry.',
  },
};

interface UnavailableDatabaseMessageProps {
  status: keyof typeof TEXT_BY_STATUS;
  onDeleted: () => void;
}

export function UnavailableDatabaseMessage({
  status,
  onDeleted,
}: UnavailableDatabaseMessageProps): ReactElement {
  const { storage } = useServices();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [hasAttemptFailed, setHasAttemptFailed] = useState(false);
  const { title, body, failureBody } = TEXT_BY_STATUS[status];

  // This component unmounts once the database opens, so an attempt that ends here has failed.
  function trackAttempt(attempt: Promise<void>): void {
    setIsConfirmingDelete(false);
    setHasAttemptFailed(false);
    const markFailed = (): void => setHasAttemptFailed(true);
    attempt.then(markFailed, markFailed);
  }

  return (
    <StateMessage
      icon="database-alert-outline"
      tone="warning"
      title={title}
      body={hasAttemptFailed ? failureBody : body}
      action={{ label: 'Retry', onPress: () => trackAttempt(storage.loadStoredData()) }}
    >
      <Button label="Continue without it" onPress={navigateBack} />
      <Button
        label="Delete saved data"
        variant="destructive"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <Dialog
          title="Delete saved data?"
          body="All trips, pins, past faults and pressure readings are deleted for good. Your settings stay."
          confirmButton={{
            label: 'Delete',
            variant: 'alarm',
            onPress: () => trackAttempt(storage.replaceDatabase().then(onDeleted)),
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </StateMessage>
  );
}
