import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { HeroBackground } from '../common/HeroBackground';
import { Logo } from '../common/Logo';
import { Pill } from '../common/Pill';
import { FormScrollView } from '../layout/FormScrollView';
import { LanguageSheet, useLanguageName } from '../settings/LanguageSheet';

const CARD_OVERLAP = 44;

/** Cards under the Hudur logo, with the language picker at the foot. */
export function BrandedPage({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const languageName = useLanguageName();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <FormScrollView
        bounces={false}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.hero, { paddingTop: insets.top + 48 }]}>
          <HeroBackground />
          <View style={styles.logo}>
            <Logo height={62} />
          </View>
          <AppText variant="display" color="onHero" role="heading">
            {t('common.appName')}
          </AppText>
          <AppText color="onHeroMuted">{t('account.signIn.tagline')}</AppText>
        </View>
        <View style={styles.cards}>{children}</View>
        <PressableScale
          label={`${t('settings.language')}, ${languageName}`}
          onPress={() => setIsPickingLanguage(true)}
          style={styles.language}
        >
          <Pill icon="translate" label={languageName} />
        </PressableScale>
      </FormScrollView>
      {isPickingLanguage && (
        <LanguageSheet onClose={() => setIsPickingLanguage(false)} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  hero: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xxl,
    paddingBottom: CARD_OVERLAP + spacing.xxl,
    borderBottomStartRadius: radius.sheet,
    borderBottomEndRadius: radius.sheet,
  },
  logo: { alignSelf: 'flex-start', marginBottom: spacing.md },
  cards: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  language: {
    minHeight: MIN_TARGET_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
  },
});
