import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { ScreenErrorBoundary } from '../components/common/ScreenErrorBoundary';
import { Text } from '../components/common/Text';
import { usePalette } from '../hooks/usePalette';
import type { ScreenParams, TabParams } from './params';
import { SCREEN_NAMES, SCREENS, TABS } from './screens';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<ScreenParams>();

function TabStack({ first }: { first: keyof ScreenParams }): ReactElement {
  const palette = usePalette();
  const { fontFamily } = useTheme().fonts.titleLarge;
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={{
        headerStyle: { backgroundColor: palette.header },
        headerTintColor: palette.onHeader,
        headerTitleStyle: { fontFamily, fontWeight: 'bold' },
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      {SCREEN_NAMES.map((name) => {
        const { title, component, HeaderRight } = SCREENS[name];
        const options = { title, headerRight: HeaderRight && (() => <HeaderRight />) };
        return (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
        );
      })}
    </Stack.Navigator>
  );
}

/** Large text grows only as far as a fifth of a small phone allows, the tab's padding included. */
function TabLabel({ title, color }: { title: string; color: string }): ReactElement {
  return (
    <Text
      variant="labelMedium"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={{ color, letterSpacing: 0, maxWidth: '115%' }}
    >
      {title}
    </Text>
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
        tabBarLabel: ({ children, color }) => <TabLabel title={children} color={color} />,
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
