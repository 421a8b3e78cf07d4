import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import type { DailyVerse } from '../../services/generated';
import { findTranslation } from '../../services/verse/dailyVerse';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { ArabicText } from './ArabicText';

const MAX_SHORT_VERSE_LENGTH = 50;

interface VerseSummaryProps {
  verse: DailyVerse;
  color: 'text' | 'onHero';
}

/** The verse and its translation on Home. It opens the Verse screen. */
export function VerseSummary({ verse, color }: VerseSummaryProps) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { arabic } = verse;
  const mutedColor = `${color}Muted` as const;
  if (!arabic) {
    return <AppText color={mutedColor}>{t('verse.missing.title')}</AppText>;
  }
  const translation = findTranslation(verse, i18n.language);
  return (
    <PressableScale
      label={`${t('verse.title')}, ${translation?.text ?? arabic.text}`}
      onPress={() => navigation.navigate('Verse')}
      style={styles.summary}
    >
      <ArabicText
        arabic={arabic}
        color={color}
        fontSize={arabic.text.length > MAX_SHORT_VERSE_LENGTH ? 24 : 32}
      />
      {translation && (
        <>
          <AppText
            align="center"
            color={mutedColor}
            accessibilityLanguage={translation.language}
          >
            {translation.text}
          </AppText>
          <AppText variant="footnote" align="center" color={mutedColor}>
            {joinDetails(
              translation.language !== i18n.language && t('verse.inEnglish'),
              translation.credit.name,
              translation.credit.version,
            )}
          </AppText>
        </>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
