import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { navigateBack, Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

const TEXT_BY_STATUS = {
  unreadable: {
    title: 'Can’t open your saved data',
    body: 'Trips, pins and past faults are unavailable, but nothing has been deleted. Live engine data and alarms still work.',
  },
  newerSchema: {
    title: 'Update Telltale to open your data',
    body: 'A newer version saved your trips and pins, and they are untouched. Live engine data and alarms still work.',
  },
};

function UnavailableDatabaseMessage({
  status,
}: {
  status: keyof typeof TEXT_BY_STATUS;
}): ReactElement {
  const { storage } = useServices();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [hasAttemptEnded, setHasAttemptEnded] = useState(false);

  // This component unmounts once the database opens, so an attempt that ends here has failed.
  function trackAttempt(attempt: Promise<void>): void {
    setIsConfirmingDelete(false);
    setHasAttemptEnded(false);
    const markEnded = (): void => setHasAttemptEnded(true);
    attempt.then(markEnded, markEnded);
  }

  return (
    <StateMessage
      {...TEXT_BY_STATUS[status]}
      icon="database-alert-outline"
      tone="warning"
      action={{ label: 'Retry', onPress: () => trackAttempt(storage.loadStoredData()) }}
    >
      <Button label="Continue without it" onPress={navigateBack} />
      <Button
        label="Delete saved data"
        variant="destructive"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {hasAttemptEnded && (
        <AppText role="alert" tone="warning" style={styles.centered}>
          That didn’t help. Free up storage or restart the phone, then retry.
        </AppText>
      )}
      {isConfirmingDelete && (
        <Dialog
          title="Delete saved data?"
          body="All trips, pins, past faults and pressure readings are deleted for good. Your settings stay."
          confirmButton={{
            label: 'Delete',
            variant: 'alarm',
            onPress: () => trackAttempt(storage.replaceDatabase()),
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </StateMessage>
  );
}

function StorageStatusMessage(): ReactElement {
  const storage = useStoreValue('storage', (state) => state);
  const { databaseStatus } = storage;
  if (databaseStatus === 'unreadable' || databaseStatus === 'newerSchema') {
    return <UnavailableDatabaseMessage status={databaseStatus} />;
  }
  const action = { label: 'Continue', onPress: navigateBack };
  return storage.isDatabaseWriteFailing || storage.isKeyValueWriteFailing ? (
    <StateMessage
      icon="content-save-alert-outline"
      tone="warning"
      title="Can’t save to this phone"
      body="Free up some storage and leave Telltale running: it holds your changes and saves them as soon as it can."
      action={action}
    />
  ) : (
    <StateMessage
      icon="check-circle-outline"
      tone="success"
      title="Everything is saved"
      body="Your trips, pins and settings are stored on this phone."
      action={action}
    />
  );
}

export function SavedDataScreen(): ReactElement {
  return (
    <Screen title="Saved data" hasBackButton>
      <ScrollContent>
        <StorageStatusMessage />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
