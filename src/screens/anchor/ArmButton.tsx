import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getCurrentFix } from '../../store/positionState';
import { type ArmingQuestion, getArmingQuestions } from './armingQuestions';

/** Asks each arming question in turn, then arms the watch. */
export function ArmButton(): ReactElement {
  const services = useServices();
  const fix = useStoreValue('position', getCurrentFix);
  const [[question, ...laterQuestions], setQuestions] = useState<ArmingQuestion[]>([]);
  const [isArmingRequested, setIsArmingRequested] = useState(false);

  // The fix can expire behind a question or a system prompt, so each new one tries again.
  // This component unmounts once the watch is armed.
  useEffect(() => {
    if (isArmingRequested) services.anchor.armAnchorWatch();
  }, [fix, isArmingRequested, services]);

  function continueArming(remainingQuestions: ArmingQuestion[]): void {
    setQuestions(remainingQuestions);
    setIsArmingRequested(remainingQuestions.length === 0);
  }

  async function startArming(): Promise<void> {
    await services.anchor.refreshBatteryStatus();
    continueArming(getArmingQuestions(services));
  }

  async function confirmQuestion({ applyConfirmation }: ArmingQuestion): Promise<void> {
    const shouldContinue = (await applyConfirmation?.()) ?? true;
    if (shouldContinue) continueArming(laterQuestions);
    else setQuestions([]);
  }

  function declineOffer(applyRefusal: () => void): void {
    applyRefusal();
    continueArming(laterQuestions);
  }

  const applyRefusal = question?.applyRefusal;
  return (
    <>
      <Button
        label="Arm"
        icon="shield-check"
        variant="primary"
        size="underWay"
        isDisabled={fix === null}
        onPress={() => void startArming()}
      />
      {question && (
        <Dialog
          title={question.title}
          body={question.body}
          confirmButton={{
            label: question.confirmLabel,
            onPress: () => void confirmQuestion(question),
          }}
          cancelButton={
            applyRefusal && { label: 'Not now', onPress: () => declineOffer(applyRefusal) }
          }
          onCancel={() => setQuestions([])}
        />
      )}
      {isArmingRequested && fix === null && (
        <Dialog
          title="Not armed yet"
          body="Waiting for a GPS position. Keep Telltale open until the watch is armed."
          isScrimDisabled
          onCancel={() => setIsArmingRequested(false)}
        />
      )}
    </>
  );
}
