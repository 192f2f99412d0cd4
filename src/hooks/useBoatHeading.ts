import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { selectHeadingDeg } from '../domain/navigation/heading';
import { getCurrentFix } from '../store/positionState';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

/** The course or compass heading in whole degrees. Runs the compass while the screen is focused. */
export function useBoatHeading(): number | null {
  const { position } = useServices();
  useFocusEffect(useCallback(() => position.requestCompass(), [position]));
  return useStoreValue('position', (state) => {
    const headingDeg = selectHeadingDeg(getCurrentFix(state), state.compassHeadingDeg);
    return headingDeg === null ? null : Math.round(headingDeg);
  });
}
