import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import {type ReactElement, useMemo} from 'react';
import {useTheme} from 'styled-components/native';

import {isOnboardedAtom} from '@/atoms/preferences';
import {AddressEntryScreen} from '@/screens/AddressEntryScreen';
import {BrowserScreen} from '@/screens/BrowserScreen';
import {DataCreditsScreen} from '@/screens/DataCreditsScreen';
import {DetailScreen} from '@/screens/DetailScreen';
import {FeedbackScreen} from '@/screens/FeedbackScreen';
import {LicencesScreen} from '@/screens/LicencesScreen';
import {OnboardingScreen} from '@/screens/OnboardingScreen';
import {PrivacyScreen} from '@/screens/PrivacyScreen';
import {SavedScreen} from '@/screens/SavedScreen';

import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const {isDark, colors} = useTheme();
  const isOnboarded = useAtomValue(isOnboardedAtom);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const {surface, line} = colors;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: surface, card: surface, border: line},
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} options={{animation: 'fade'}} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Saved" component={SavedScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        {/* Not presentation: 'modal', because iOS draws that above sheets and toasts. */}
        <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
          <Stack.Screen name="AddressEntry" component={AddressEntryScreen} />
          <Stack.Screen name="Browser" component={BrowserScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
