import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Compare } from '../pages/Compare';
import { Dashboard } from '../pages/Dashboard';
import { Settings } from '../pages/Settings';
import { Snapshots } from '../pages/Snapshots';

const Tab = createBottomTabNavigator();

export const TAB_BAR_PX = 56;

const TABS = [
  { name: 'dashboard', title: 'Dashboard', icon: 'view-dashboard', component: Dashboard },
  { name: 'compare', title: 'Compare', icon: 'swap-horizontal-circle', component: Compare },
  { name: 'snapshots', title: 'Snapshots', icon: 'bookmark', component: Snapshots },
  { name: 'settings', title: 'Settings', icon: 'cog', component: Settings },
];

/** A fault in one tab leaves the others working. */
const containFaults = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

const toneOf = focused => (focused ? 'pen' : 'muted');

export function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={containFaults}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_PX + bottom },
      }}
    >
      {TABS.map(({ name, title, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarButtonTestID: `tab-${name}`,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={toneOf(focused)} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text variant="tab" tone={toneOf(focused)}>
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
