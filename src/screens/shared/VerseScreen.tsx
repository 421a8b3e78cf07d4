import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { HeroPanel } from '../../components/common/HeroPanel';
import { Pill } from '../../components/common/Pill';
import { SkeletonBlock, SkeletonRows } from '../../components/common/Skeleton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { ArabicText } from '../../components/verse/ArabicText';
import { RecitationBar } from '../../components/verse/RecitationBar';
import { TranslationCard } from '../../components/verse/TranslationCard';
import { VerseSources } from '../../components/verse/VerseSources';
import { useDailyVerse } from '../../hooks/useDailyVerse';
import type { DailyVerse } from '../../services/generated';
import { formatVerseReference } from '../../services/verse/dailyVerse';
import { useDates } from '../../store/DatesContext';

const skeleton = (
  <>
    <SkeletonBlock height={240} />
    <SkeletonRows rowCount={3} />
  </>
);

export function VerseScreen() {
  const { t } = useTranslation();
  const dates = useDates();
  const query = useDailyVerse();
  return (
    <Screen
      title={t('verse.title')}
      subtitle={dates.formatDayWithDate(query.data?.date ?? dates.today)}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {verse => (
          <ScreenBody
            key={verse.date}
            actionBar={verse.arabic && <RecitationBar verse={verse} />}
          >
            <ScrollBody onRefresh={query.refetch}>
              <VerseDetails verse={verse} />
            </ScrollBody>
          </ScreenBody>
        )}
      </QueryContent>
    </Screen>
  );
}

function VerseDetails({ verse }: { verse: DailyVerse }) {
  const { t } = useTranslation();
  const reference = formatVerseReference(verse);
  if (!verse.arabic) {
    return (
      <EmptyState
        icon="book-open-page-variant-outline"
        title={t('verse.missing.title')}
        message={t('verse.missing.message')}
      >
        <Pill label={reference} />
      </EmptyState>
    );
  }
  return (
    <>
      <HeroPanel style={styles.hero}>
        <ArabicText arabic={verse.arabic} fontSize={32} color="onHero" />
        <Pill tone="onHero" label={reference} style={styles.reference} />
      </HeroPanel>
      <TranslationCard verse={verse} />
      <Section title={t('verse.sources')}>
        <VerseSources verse={verse} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 220, justifyContent: 'center' },
  reference: { alignSelf: 'center' },
});
