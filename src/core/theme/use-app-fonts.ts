import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** Returns whether loading has ended. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES[400]]: Inter_400Regular,
    [FONT_FAMILIES[500]]: Inter_500Medium,
    [FONT_FAMILIES[600]]: Inter_600SemiBold,
    [FONT_FAMILIES[700]]: Inter_700Bold,
  });
  return isLoaded || error !== null;
}
