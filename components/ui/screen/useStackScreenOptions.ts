import type { NativeStackNavigationOptions } from 'expo-router';

import { usePalette } from '@context/AppearanceContext';

export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { page, tones } = usePalette();
  return {
    // StackScreen sets the title; without this the route's file name shows for a frame.
    title: '',
    headerBackVisible: false,
    headerShadowVisible: false,
    headerStyle: { backgroundColor: page },
    headerTintColor: tones.accent.text,
    headerTitleAlign: 'left',
    contentStyle: { backgroundColor: page },
  };
}
