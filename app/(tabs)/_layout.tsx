import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import type { IconName } from '@constants/icons';
import { spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'garage-variant' },
  { name: 'diagnose', title: 'Diagnose', icon: 'car-brake-alert' },
  { name: 'history', title: 'History', icon: 'history' },
  { name: 'mileage', title: 'Mileage', icon: 'map-marker-distance' },
  { name: 'settings', title: 'Settings', icon: 'cog-outline' },
];

const TAB_BAR_HEIGHT = 60;

export default function TabsLayout() {
  const { page, card, border } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: page },
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant="badge"
            tone={focused ? 'accent' : 'tertiary'}
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {children}
          </AppText>
        ),
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs / 2,
          backgroundColor: card,
          borderColor: border,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={26} tone={focused ? 'accent' : 'tertiary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
