import { type DisplayUnit, SPEED_UNITS } from '../domain/units/displayUnits';
import { formatValue, MISSING_VALUE_TEXT } from '../domain/units/formatValue';
import { getLocationProblem, type PermissionProblem } from '../store/permissionState';
import { getCurrentSpeedMs } from '../store/positionState';
import { useSetting, useStoreValue } from './useStoreValue';

const CAPTION_BY_PROBLEM = {
  location: 'Allow location',
  locationService: 'Location is off',
  preciseLocation: 'Allow precise location',
};

interface SpeedReading {
  valueText: string;
  unit: DisplayUnit;
  /** Why there is no value; null while there is one. */
  caption: string | null;
  problem: PermissionProblem | null;
}

export function useSpeedReading(): SpeedReading {
  const unit = SPEED_UNITS[useSetting('speedUnit')];
  const valueText = useStoreValue('position', (state) =>
    formatValue(getCurrentSpeedMs(state), unit),
  );
  const isLost = useStoreValue('position', ({ fixStatus }) => fixStatus === 'lost');
  const problem = useStoreValue('permissions', getLocationProblem);
  if (valueText !== MISSING_VALUE_TEXT) return { valueText, unit, caption: null, problem: null };

  const fixCaption = isLost ? 'No GPS' : 'Waiting for GPS';
  return { valueText, unit, caption: problem ? CAPTION_BY_PROBLEM[problem] : fixCaption, problem };
}
