import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonFace } from '../../components/ButtonFace';
import { MUTE_DURATION_MS } from '../../domain/anchor/anchorTransitions';
import { getAnchorWatchState } from '../../domain/anchor/anchorWatch';
import { SECOND_MS } from '../../domain/time/elapsedTime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

function SilenceCountdown(): ReactElement {
  const nowMs = useCurrentTime(SECOND_MS);
  // Silence stamps every cause with the same time.
  const mutedAtMs = useStoreValue(
    'anchorWatch',
    ({ armed }) => (armed?.drift ?? armed?.gpsLost)?.mutedAtMs,
  );
  const remainingMs = MUTE_DURATION_MS - Math.max(0, nowMs - (mutedAtMs ?? nowMs));
  const remainingSeconds = Math.max(0, Math.round(remainingMs / SECOND_MS));
  return <ButtonFace label={`Silenced · ${remainingSeconds} s`} icon="timer-sand" size="silence" />;
}

export function SilenceButton(): ReactElement {
  const { anchor } = useServices();
  const state = useStoreValue('anchorWatch', getAnchorWatchState);
  if (state === 'silenced') return <SilenceCountdown />;
  return (
    <Button
      label={`Silence for ${MUTE_DURATION_MS / SECOND_MS} s`}
      icon="volume-off"
      variant="alarm"
      size="silence"
      isDisabled={state !== 'alarming'}
      onPress={() => anchor.silenceAnchorAlarm()}
    />
  );
}
