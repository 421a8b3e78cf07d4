import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';
import { HeroBackground } from '../common/HeroBackground';
import { Logo } from '../common/Logo';
import { UnlockCard } from './UnlockCard';

/** Fills its parent with the logo, and adds the ways to continue if the app `isLocked`. */
export function LockPage({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View style={[StyleSheet.absoluteFill, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <HeroBackground />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.brand}>
          <Logo height={isLargeText ? 56 : 96} />
          {!isLargeText && (
            <AppText variant="display" color="onHero" align="center">
              {t('common.appName')}
            </AppText>
          )}
        </View>
        {isLocked && <UnlockCard />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
