import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { getCurrentFix } from '../../store/positionState';
import { type ArmingQuestion, getArmingQuestions } from './armingQuestions';

/** Asks each arming question in turn, then arms the watch. */
export function ArmButton(): ReactElement {
  const services = useServices();
  const hasFix = useStoreValue('position', (state) => getCurrentFix(state) !== null);
  const [[question, ...laterQuestions], setQuestions] = useState<ArmingQuestion[]>([]);

  function continueArming(remainingQuestions: ArmingQuestion[]): void {
    setQuestions(remainingQuestions);
    if (remainingQuestions.length === 0) services.anchor.armAnchorWatch();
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
        isDisabled={!hasFix}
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
    </>
  );
}
