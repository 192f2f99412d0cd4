import { useWindowDimensions } from 'react-native';

const TALL_SCREEN_HEIGHT = 800;

/** True on a small phone, and on any phone in landscape. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < TALL_SCREEN_HEIGHT;
}
