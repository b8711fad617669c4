import type { ErrorBoundaryProps } from 'expo-router';
import { useColorScheme } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Palettes } from '@/constants/theme/Palettes';
import { PaletteContext } from '@/context/PaletteContext';
import { t } from '@/utils/i18n';

/** It follows the system's theme, since the settings may be what failed. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <PaletteContext value={useColorScheme() === 'dark' ? Palettes.dark : Palettes.light}>
      <Screen kind="tab" title={t('common.appName')}>
        <EmptyState
          icon="error-outline"
          title={t('common.crash.title')}
          body={t('common.crash.body')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Screen>
    </PaletteContext>
  );
}
