import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentType,
  type PropsWithChildren,
  useMemo,
  useState,
} from 'react';

import { useDirection } from '../hooks/useLayout';
import { ConfirmProvider } from '../store/ConfirmContext';
import { QueryProvider } from '../store/QueryProvider';
import { useTheme } from '../store/ThemeContext';
import type { ScreenComponents } from '../types/navigation';
import { IncomingLinkHandler } from './IncomingLinks';

const Stack = createNativeStackNavigator();

interface AppStackProps {
  /** The first is the initial screen. */
  screens: ScreenComponents & { Main?: ComponentType };
}

/** A navigation stack with its own query cache and dialogs. `children` may navigate and query. */
export function AppStack({
  screens,
  children,
}: PropsWithChildren<AppStackProps>) {
  const { colors, isDark } = useTheme();
  const direction = useDirection();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, ...colors, card: colors.surface },
    }),
    [colors, isDark],
  );
  return (
    <QueryProvider>
      <ConfirmProvider>
        <NavigationContainer
          theme={theme}
          direction={direction}
          onReady={() => setIsReady(true)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
              />
            ))}
          </Stack.Navigator>
          {isReady && <IncomingLinkHandler />}
          {children}
        </NavigationContainer>
      </ConfirmProvider>
    </QueryProvider>
  );
}
