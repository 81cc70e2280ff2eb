import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

/** Returns true once loading has ended. After a load error, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: NotoSans_400Regular,
    [fontFamilies.medium]: NotoSans_500Medium,
    [fontFamilies.semibold]: NotoSans_600SemiBold,
    [fontFamilies.bold]: NotoSans_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
