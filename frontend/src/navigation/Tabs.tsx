import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/common/CrashGuard';
import { Icon } from '../components/common/Icon';
import { usePalette } from '../hooks/usePalette';
import type { ScreenParams, TabParams } from './params';
import { SCREEN_NAMES, SCREENS, TABS } from './screens';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<ScreenParams>();

function TabStack({ first }: { first: keyof ScreenParams }): ReactElement {
  const palette = usePalette();
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      screenOptions={{
        headerStyle: { backgroundColor: palette.header },
        headerTintColor: palette.onHeader,
        headerTitleStyle: { fontWeight: 'bold' },
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      {SCREEN_NAMES.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={SCREENS[name].component as ComponentType}
          options={{ title: SCREENS[name].title }}
        />
      ))}
    </Stack.Navigator>
  );
}

export function Tabs(): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: palette.quietText,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
      }}
    >
      {TABS.map(({ name, first, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: SCREENS[first].title,
            tabBarAccessibilityLabel: SCREENS[first].title,
            tabBarIcon: ({ color, focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} />
            ),
          }}
        >
          {() => <TabStack first={first} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
