import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { useFonts } from 'expo-font';

const FONTS = { Montserrat_500Medium, YoungSerif_400Regular };

/** True once the fonts that only posts use are in. They load here, and not at start-up. */
export function usePostFonts(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
