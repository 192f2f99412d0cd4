import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { FONT_FAMILY } from '../theme/typography';

/** Returns true once loading has ended. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILY.regular]: Inter_400Regular,
    [FONT_FAMILY.medium]: Inter_500Medium,
    [FONT_FAMILY.semiBold]: Inter_600SemiBold,
    [FONT_FAMILY.bold]: Inter_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
