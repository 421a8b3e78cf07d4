import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import type { DailyVerse } from '../../services/generated';
import {
  findTranslation,
  formatVerseCredit,
} from '../../services/verse/dailyVerse';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { IconBox } from '../common/IconBox';

export function TranslationCard({ verse }: { verse: DailyVerse }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const translation = findTranslation(verse, i18n.language);
  if (!translation && i18n.language === 'ar') {
    return null;
  }
  const isFallback = translation && translation.language !== i18n.language;
  return (
    <Card>
      <CardHeader
        leading={<IconBox icon="translate" />}
        title={t('verse.meaning')}
        subtitle={
          translation
            ? formatVerseCredit(translation.credit)
            : t('verse.noTranslation')
        }
        pill={isFallback ? { label: t('verse.inEnglish') } : undefined}
      />
      {translation && (
        <AppText selectable accessibilityLanguage={translation.language}>
          {translation.text}
        </AppText>
      )}
      {!!translation?.footnotes && (
        <AppText
          variant="caption"
          color="textMuted"
          accessibilityLanguage={translation.language}
          style={styles.footnotes}
        >
          {translation.footnotes}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  footnotes: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
