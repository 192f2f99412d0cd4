import { useServices } from '../hooks/useServices';
import { useStoreValue } from '../hooks/useStoreValue';
import { useActiveAlert } from './alerts/useActiveAlert';
import type { ButtonProps } from './Button';

export const MEDIA_VOLUME_REMINDER =
  'Alarms follow the phone’s media volume, so keep it turned up.';

export function useTestAlarmButton(): ButtonProps {
  const { alarm } = useServices();
  const isTestPlaying = useStoreValue('alarm', (state) => state.isTestPlaying);
  const isAlarmSounding = useActiveAlert().alert?.isSounding;
  return isTestPlaying
    ? { label: 'Stop test', icon: 'stop', onPress: () => alarm.stopTestAlarm() }
    : {
        label: 'Test alarm',
        icon: 'volume-high',
        isDisabled: isAlarmSounding,
        onPress: () => alarm.startTestAlarm(),
      };
}
