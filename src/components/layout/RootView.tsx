import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDirection } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';

/** Sets the layout direction here and not through I18nManager, so that it changes with no restart. */
export function RootView({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  const direction = useDirection();
  return (
    <GestureHandlerRootView
      style={{ flex: 1, direction, backgroundColor: colors.background }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </GestureHandlerRootView>
  );
}
