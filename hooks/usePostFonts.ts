import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { useFonts } from 'expo-font';

export const POST_FONTS = { YoungSerif_400Regular };

/** True once the font that only posts use is in. Start-up does not wait for it. */
export function usePostFonts(): boolean {
  const [loaded, error] = useFonts(POST_FONTS);
  return loaded || error !== null;
}
