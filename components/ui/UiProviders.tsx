import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider, type AppearanceProviderProps } from '@context/AppearanceContext';

import { OverlayHost } from './overlay/OverlayHost';

/** Sheets render here, so every context that a sheet reads must be provided above. */
export function UiProviders({ appearance, children }: AppearanceProviderProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppearanceProvider appearance={appearance}>
            <OverlayHost>{children}</OverlayHost>
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
