import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/metrics';

/** Names what is running now and would stop; renders nothing if nothing is. */
function StoppedActivities(): ReactElement | null {
  const activities = [
    useStoreValue('anchorWatch', ({ armed }) => armed !== null) && 'the anchor watch',
    useStoreValue('trips', ({ recording }) => recording !== null) && 'the trip recording',
    useStoreValue('module', (state) => state.monitoringStatus !== 'idle') && 'engine alarms',
  ].filter(Boolean);
  if (activities.length === 0) return null;
  const lastActivity = activities.pop();
  const listText =
    activities.length > 0 ? `${activities.join(', ')} and ${lastActivity}` : lastActivity;
  return (
    <AppText variant="control" tone="warning">
      This also stops {listText}.
    </AppText>
  );
}

export function DeleteAllSection(): ReactElement {
  const { storage } = useServices();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting' | 'deleted' | 'failed'>(
    'idle',
  );

  function deleteAllData(): void {
    setStep('deleting');
    storage.deleteAllData().then(
      () => setStep('deleted'),
      () => setStep('failed'),
    );
  }

  return (
    <>
      {step === 'deleted' && (
        <Notice
          icon="check"
          tone="success"
          title="All data deleted"
          body="Telltale is back to how it was when you installed it."
          onDismiss={() => setStep('idle')}
        />
      )}
      {step === 'failed' && (
        <Notice
          icon="alert"
          title="Some data wasn’t deleted"
          body="The phone refused the change, so free up some storage and try again."
        />
      )}
      <Button
        label={step === 'deleting' ? 'Deleting…' : 'Delete all data'}
        icon="trash-can-outline"
        variant="destructive"
        isDisabled={step === 'deleting'}
        onPress={() => setStep('confirming')}
        style={styles.button}
      />
      {step === 'confirming' && (
        <Dialog
          title="Delete all data?"
          body="Every trip, pin, fault, pressure reading, setting and exported file is deleted for good, and the module is forgotten."
          confirmButton={{ label: 'Delete everything', variant: 'alarm', onPress: deleteAllData }}
          onCancel={() => setStep('idle')}
        >
          <StoppedActivities />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.sm },
});
