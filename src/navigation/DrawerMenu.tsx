import {
  type DrawerContentComponentProps,
  useDrawerStatus,
} from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MembershipCard } from '../components/account/MembershipCard';
import { PressableScale } from '../components/animations/PressableScale';
import { AppText } from '../components/common/AppText';
import { HeroBackground } from '../components/common/HeroBackground';
import { Icon } from '../components/common/Icon';
import { Logo } from '../components/common/Logo';
import { radius, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useLayout';
import { createThemedStyles } from '../store/ThemeContext';
import { useRoutes } from './RoutesContext';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const { drawerItems } = useRoutes();
  const currentScreen = state.routes[state.index]?.name;

  return (
    <View
      aria-hidden={!isOpen}
      style={[styles.menu, { paddingTop: insets.top }]}
    >
      {isOpen && <StatusBar barStyle="light-content" />}
      <HeroBackground />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <View style={styles.brand}>
          <Logo height={36} />
          <AppText variant="title" color="onHero">
            {t('common.appName')}
          </AppText>
        </View>
        <View style={styles.membership}>
          <MembershipCard />
        </View>
        {drawerItems.map(
          ({ screen, icon, labelKey, badge: Badge, isInFooter }) => (
            <PressableScale
              key={screen}
              role="link"
              label={t(labelKey)}
              accessibilityState={{ selected: screen === currentScreen }}
              onPress={() => {
                navigation.jumpTo<string>(screen);
                navigation.closeDrawer();
              }}
              style={[
                styles.item,
                screen === currentScreen && styles.currentItem,
                isInFooter && styles.footerItem,
              ]}
            >
              {!isLargeText && <Icon name={icon} color="onHero" />}
              <AppText variant="bodyStrong" color="onHero" style={styles.label}>
                {t(labelKey)}
              </AppText>
              {Badge && <Badge />}
            </PressableScale>
          ),
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  membership: { marginBottom: spacing.md },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  currentItem: { backgroundColor: colors.heroHighlight },
  footerItem: { marginTop: 'auto' },
  label: { flex: 1 },
}));
