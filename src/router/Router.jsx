import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Later } from '../components/Later';
import { SampleLabel } from '../components/SampleLabel';
import { TapShield } from '../components/TapShield';
import { SPACE, useColors, useIsDark } from '../components/theme';
import { AllExcursions } from '../pages/AllExcursions';
import { CarbonDetail } from '../pages/CarbonDetail';
import { CloseUp } from '../pages/CloseUp';
import { DemandDetail } from '../pages/DemandDetail';
import { Disclaimer } from '../pages/Disclaimer';
import { FrequencyDetail } from '../pages/FrequencyDetail';
import { GasDetail } from '../pages/GasDetail';
import { GenerationDetail } from '../pages/GenerationDetail';
import { InterconnectorsDetail } from '../pages/InterconnectorsDetail';
import { Toasts } from '../pages/parts/Toasts';
import { PickSnapshot } from '../pages/PickSnapshot';
import { PriceDetail } from '../pages/PriceDetail';
import { SnapshotDetail } from '../pages/SnapshotDetail';
import { useServices, useSettings } from '../stores/hooks';
import { TAB_BAR_PX, Tabs } from './Tabs';

const Stack = createStackNavigator();

const PUSHED_SCREENS = {
  demand: DemandDetail,
  frequency: FrequencyDetail,
  excursions: AllExcursions,
  closeUp: CloseUp,
  carbon: CarbonDetail,
  generation: GenerationDetail,
  interconnectors: InterconnectorsDetail,
  price: PriceDetail,
  gas: GasDetail,
  snapshot: SnapshotDetail,
  pickSnapshot: PickSnapshot,
};

const styles = StyleSheet.create({ card: { flex: 1 } });

// The back swipe starts only at the screen's edge, left of any chart.
const SCREEN_OPTIONS = { headerShown: false, gestureResponseDistance: SPACE.xl, cardStyle: styles.card };

/** The screen starts to slide in at once, and is built as it goes. */
const builtLater = ({ children }) => <Later>{children}</Later>;

function Screens() {
  const colors = useColors();
  const dark = useIsDark();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.pen,
        background: colors.paper,
        card: colors.panel,
        text: colors.ink,
        border: colors.rule,
      },
    }),
    [colors, dark],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="tabs" component={Tabs} />
        {Object.entries(PUSHED_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} layout={builtLater} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Router() {
  const { isSample } = useServices();
  const accepted = useSettings(state => state.disclaimerAccepted);
  const screens = <ErrorBoundary>{accepted ? <Screens /> : <Disclaimer />}</ErrorBoundary>;
  return (
    <TapShield>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      {isSample ? <SampleLabel>{screens}</SampleLabel> : screens}
      <Toasts bottomPx={TAB_BAR_PX} />
    </TapShield>
  );
}
