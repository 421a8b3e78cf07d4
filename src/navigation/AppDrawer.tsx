import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DrawerMenu } from './DrawerMenu';
import { useRoutes } from './RoutesContext';

const Drawer = createDrawerNavigator();
const MAX_DRAWER_WIDTH = 304;

/** The stack has these screens too, so one that is opened from a pushed screen gets a back arrow. */
export function AppDrawer() {
  const { t } = useTranslation();
  const { screens, drawerItems } = useRoutes();
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width * 0.86);
  return (
    <Drawer.Navigator
      drawerContent={props => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width, overflow: 'hidden' },
        overlayAccessibilityLabel: t('common.closeMenu'),
      }}
    >
      {drawerItems.map(({ screen }) => (
        <Drawer.Screen
          key={screen}
          name={screen}
          component={screens[screen] as ComponentType}
        />
      ))}
    </Drawer.Navigator>
  );
}
