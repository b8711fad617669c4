import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { useFonts } from 'expo-font';

const FONTS = { YoungSerif_400Regular };

/** True once the font that only posts use is in. It loads here, and not at start-up. */
export function usePostFonts(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
