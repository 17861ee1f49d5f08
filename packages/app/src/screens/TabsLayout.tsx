import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "../components/ui";
import { typography, useTheme } from "../theme";

const TAB_BAR_HEIGHT = 56;

const TABS: { name: string; title: string; icon: IconName; focusedIcon: IconName }[] = [
  { name: "index", title: "Map", icon: "map-outline", focusedIcon: "map" },
  { name: "events", title: "Events", icon: "calendar-outline", focusedIcon: "calendar" },
  { name: "saved", title: "Saved", icon: "star-outline", focusedIcon: "star" },
  { name: "visits", title: "Visits", icon: "footsteps-outline", focusedIcon: "footsteps" },
  {
    name: "account",
    title: "Account",
    icon: "person-circle-outline",
    focusedIcon: "person-circle",
  },
];

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: typography.fine,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, title, icon, focusedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? focusedIcon : icon}
                size={24}
                color={focused ? "primary" : "textMuted"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
