import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { fontFamilies } from './typography.js';

/** Returns true once loading has ended. After a load error, text falls back to the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({
    [fontFamilies.bold]: Manrope_700Bold,
    [fontFamilies.extraBold]: Manrope_800ExtraBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || Boolean(error);
}
