import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { type Palette, palettes } from '@constants/theme';

export interface AppearanceProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

const PaletteContext = createContext<Palette>(palettes.light);

export function AppearanceProvider({ appearance, children }: AppearanceProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? palettes.dark : palettes.light;

  // Keyboards, pickers and share sheets follow the native scheme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  // The root view shows behind screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

/** For content that is dark in both appearances, such as the camera. */
export function DarkPaletteProvider({ children }: PropsWithChildren) {
  return <PaletteContext value={palettes.dark}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
