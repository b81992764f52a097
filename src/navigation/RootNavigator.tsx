import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParams } from './routes';
import { TabsScreen } from './TabsScreen';
import { CountingScreen } from '../screens/CountingScreen';
import { DayScreen } from '../screens/DayScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SessionDetailScreen } from '../screens/SessionDetailScreen';
import { ShareCardScreen } from '../screens/ShareCardScreen';
import { colors } from '../theme/colors';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.screen,
    card: colors.screen,
    text: colors.text,
    border: colors.border,
  },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerTintColor: colors.accent,
  headerTitleAlign: 'center',
  headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '700' },
  headerBackButtonDisplayMode: 'minimal',
};

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen
          name="Tabs"
          component={TabsScreen}
          initialParams={{ tab: 'dashboard' }}
          options={{ headerShown: false, title: 'Ropebeat' }}
        />
        <Stack.Screen name="Day" component={DayScreen} options={{ title: t('tabs.sessions') }} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} options={{ title: t('detail.title') }} />
        <Stack.Screen name="ShareCard" component={ShareCardScreen} options={{ title: t('share.title') }} />
        <Stack.Screen name="Language" component={LanguageScreen} options={{ title: t('settings.language') }} />
        <Stack.Screen name="Counting" component={CountingScreen} options={{ title: t('counting.title') }} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: t('privacy.title') }} />
        <Stack.Screen name="Report" component={ReportScreen} options={{ title: t('report.title') }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
