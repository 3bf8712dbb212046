import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DeployScreen } from '../features/deploy';
import { FileHistoryScreen, RecentlyDeletedScreen } from '../features/files';
import { JobDetailScreen } from '../features/jobs';
import { LicencesScreen } from '../features/settings';
import { useTheme } from '../theme';
import { HomeScreen } from './HomeScreen';
import { navigationRef, type Routes } from './navigate';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator<Routes>();

/** Android detaches what lies under a card, and a detached web view's messages wait for its return. */
const presentation = Platform.OS === 'android' ? 'transparentModal' : 'card';

export function AppNavigator(): ReactNode {
  const { colors, mode } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const theme = {
    ...DarkTheme,
    dark: mode === 'dark',
    colors: { ...DarkTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Group
          screenOptions={{ presentation, contentStyle: { backgroundColor: colors.page } }}
          screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        >
          <Stack.Screen name="JobDetail">
            {({ route }) => <JobDetailScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Deploy">
            {({ route }) => <DeployScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="FileHistory">
            {({ route }) => <FileHistoryScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="RecentlyDeleted">
            {({ route }) => <RecentlyDeletedScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
