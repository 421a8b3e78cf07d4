import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useDailyVerse } from '../../hooks/useDailyVerse';
import { useRecitation } from '../../hooks/useRecitation';
import type { DailyVerse } from '../../services/generated';
import { formatVerseReference } from '../../services/verse/dailyVerse';
import { createThemedStyles } from '../../store/ThemeContext';
import { PulseView } from '../animations/PulseView';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { PlayButton } from './PlayButton';
import { RecitationStatus } from './RecitationStatus';
import { VerseSummary } from './VerseSummary';

/** The verse inside a learner's `HeroCard`. */
export function HeroVerse() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: verse, error, refetch } = useDailyVerse();
  if (verse) {
    return <LoadedHeroVerse key={verse.date} verse={verse} />;
  }
  if (!error) {
    return (
      <PulseView
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.skeleton}
      >
        <View style={[styles.skeletonLine, { width: '85%', height: 44 }]} />
        <View style={[styles.skeletonLine, { width: '70%', height: 14 }]} />
        <View style={[styles.skeletonLine, { width: '40%', height: 14 }]} />
      </PulseView>
    );
  }
  return (
    <View style={styles.row}>
      <AppText color="onHeroMuted">{t('verse.loadFailed')}</AppText>
      <IconButton
        icon="refresh"
        label={t('common.reload')}
        color="onHero"
        background="heroShade"
        onPress={() => void refetch()}
      />
    </View>
  );
}

function LoadedHeroVerse({ verse }: { verse: DailyVerse }) {
  const styles = useStyles();
  const recitation = useRecitation(verse);
  return (
    <>
      <VerseSummary verse={verse} color="onHero" />
      <View style={styles.row}>
        <Pill
          tone="onHero"
          label={formatVerseReference(verse)}
          style={styles.reference}
        />
        {verse.recitation && (
          <PlayButton
            recitation={recitation}
            color="heroStart"
            background="onHero"
          />
        )}
      </View>
      <RecitationStatus recitation={recitation} tone="onHero" />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: {
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  skeletonLine: {
    borderRadius: radius.control,
    backgroundColor: colors.heroHighlight,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  reference: { flexShrink: 1 },
}));
