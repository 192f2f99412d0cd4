import { type ReactElement, useState } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { usePermissionMessage } from '../../components/permissions/usePermissionMessage';
import { useTestAlarmButton } from '../../components/useTestAlarmButton';
import { MAXIMUM_RADIUS_M } from '../../domain/anchor/anchorWatch';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import {
  getBackgroundLocationProblem,
  getLocationProblem,
  type PermissionProblem,
} from '../../store/permissionState';
import { getCurrentFix } from '../../store/positionState';
import { ArmButton } from './ArmButton';
import { SilenceButton } from './SilenceButton';
import { useAnchorDistanceM } from './useAnchorStatus';

/** Takes the place of the main button that `problem` blocks, so that the resolving action is always in view. */
function ResolveProblemButton({ problem }: { problem: PermissionProblem }): ReactElement {
  return <Button {...usePermissionMessage(problem).action} variant="primary" size="underWay" />;
}

function NotSetActions(): ReactElement {
  const { anchor } = useServices();
  const problem = useStoreValue('permissions', getLocationProblem);
  const hasFix = useStoreValue('position', (state) => getCurrentFix(state) !== null);
  return (
    <>
      {problem ? (
        <ResolveProblemButton problem={problem} />
      ) : (
        <Button
          label="Set anchor here"
          icon="anchor"
          variant="primary"
          size="underWay"
          isDisabled={!hasFix}
          onPress={() => anchor.setAnchorAtBoat()}
        />
      )}
      <Button {...useTestAlarmButton()} />
    </>
  );
}

function SetActions(): ReactElement {
  const { anchor } = useServices();
  const problem = useStoreValue('permissions', getBackgroundLocationProblem);
  return (
    <>
      {problem ? <ResolveProblemButton problem={problem} /> : <ArmButton />}
      <ButtonRow
        buttons={[
          useTestAlarmButton(),
          { label: 'Clear anchor', onPress: () => anchor.clearAnchorPoint() },
        ]}
      />
    </>
  );
}

function ArmedActions(): ReactElement {
  const { anchor } = useServices();
  const [isConfirmingDisarm, setIsConfirmingDisarm] = useState(false);
  return (
    <>
      <SilenceButton />
      <ButtonRow
        buttons={[
          useTestAlarmButton(),
          { label: 'Disarm', onPress: () => setIsConfirmingDisarm(true) },
        ]}
      />
      {isConfirmingDisarm && (
        <Dialog
          title="Disarm the anchor alarm?"
          body="Telltale will no longer warn you if the boat drifts."
          confirmButton={{
            label: 'Disarm alarm',
            variant: 'alarm',
            onPress: () => anchor.disarmAnchorWatch(),
          }}
          cancelButton={{ label: 'Keep armed' }}
          onCancel={() => setIsConfirmingDisarm(false)}
        />
      )}
    </>
  );
}

export function AnchorActions(): ReactElement {
  const hasAnchor = useStoreValue('anchorWatch', ({ anchor }) => anchor !== null);
  const isArmed = useStoreValue('anchorWatch', ({ armed }) => armed !== null);
  // No radius reaches the boat from the anchor point of an earlier anchorage.
  const isAnchorOutdated = (useAnchorDistanceM() ?? 0) > MAXIMUM_RADIUS_M;
  if (isArmed) return <ArmedActions />;
  return hasAnchor && !isAnchorOutdated ? <SetActions /> : <NotSetActions />;
}
