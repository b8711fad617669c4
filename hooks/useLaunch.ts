import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync, useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { startUpkeep } from '@/services/startup';
import { worked } from '@/utils/attempts';
import { allOf } from '@/utils/cell';

import { POST_FONTS } from './usePostFonts';
import { whenIdle } from './useWhenIdle';

const FONTS = {
  Montserrat_400Regular,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  Montserrat_800ExtraBold,
  ...MaterialIcons.font,
};

/** True once fonts and records are in. Storage that cannot be read goes to the error boundary. */
export function useLaunch(): boolean {
  const services = useServices();
  const { vault } = services;
  const [fontsIn, fontError] = useFonts(FONTS);
  const [storage, setStorage] = useState<'reading' | 'read' | { error: unknown }>('reading');
  const ready = storage === 'read' && (fontsIn || fontError !== null);

  useEffect(() => {
    vault.load().then(
      () => setStorage('read'),
      (error: unknown) => setStorage({ error })
    );
  }, [vault]);

  useEffect(() => {
    if (!ready) return;
    hideSplash();
    return allOf([startUpkeep(services), whenIdle(() => void worked(loadAsync(POST_FONTS)))]);
  }, [ready, services]);

  if (typeof storage === 'object') throw storage.error;
  return ready;
}
