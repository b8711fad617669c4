import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AlarmHost } from '@/components/alarms/AlarmHost';
import { AppTheme } from '@/components/shell/AppTheme';
import { GestureAnchor } from '@/components/shell/GestureAnchor';
import { RootStack } from '@/components/shell/RootStack';
import { TapShield } from '@/components/ui/TapShield';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLaunch } from '@/hooks/useLaunch';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  if (!useLaunch()) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          <ToastHost>
            <RootStack />
            <TapShield />
            <GestureAnchor />
            <AlarmHost />
          </ToastHost>
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
